import {readFileSync} from 'node:fs';
import {parse} from 'plist';

export function readPropertyList(filePath: string): unknown {
  return parse(readFileSync(filePath, 'utf8'));
}
