import {mkdtempSync, realpathSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0).reverse()) {
    await runCleanup();
  }
});

export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export function createTemporaryDirectory(): string {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'keychime-daemon-')));
  addCleanup(() => rmSync(directory, {recursive: true, force: true}));
  return directory;
}
