import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'keychime-'));
  return {directory, close: () => rmSync(directory, {recursive: true})};
}
