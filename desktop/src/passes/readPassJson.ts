import JSON5 from 'json5';
import {z} from 'zod';
import {decodeText} from '../lib/decodeText';
import {unzipEntries} from '../lib/unzipEntries';
import {passJsonSchema, type PassJson} from './passJsonSchema';

const MAX_TEXT_BYTES = 1024 * 1024;
const LOCALIZABLE_KEYS = new Set([
  'description',
  'organizationName',
  'label',
  'value',
  'eventName',
]);
const TEXT_ENTRY_PATTERN = /^(pass\.json|[^/]+\.lproj\/pass\.strings)$/;
const STRINGS_ENTRY_PATTERN =
  /(?:^|;|\*\/)[ \t]*"((?:[^"\\\n]|\\.)*)"\s*=\s*"((?:[^"\\]|\\.)*)"/gms;

function unescapeString(text: string): string {
  return text.replace(/\\(?:u([\da-f]{4})|(.))/gis, (_, hex?: string, character = '') =>
    hex ? String.fromCharCode(parseInt(hex, 16)) : character.replace(/[nrt]/, ' '),
  );
}

/** Returns the English `pass.strings` table, or the first one if the pass has no English. */
function readTranslations(entries: Record<string, Uint8Array>): Map<string, string> {
  const tables = Object.entries(entries).filter(([name]) => name.endsWith('.strings'));
  const table = tables.find(([name]) => /^en[-_.]/i.test(name)) ?? tables[0];
  const matches = table ? [...decodeText(table[1]).matchAll(STRINGS_ENTRY_PATTERN)] : [];
  return new Map(
    matches.map(([, key = '', value = '']) => [unescapeString(key), unescapeString(value)]),
  );
}

/** Returns the `pass.json` of a `.pkpass` archive with its strings localized. */
export function readPassJson(archive: Uint8Array): PassJson {
  const entries = unzipEntries(archive, TEXT_ENTRY_PATTERN, MAX_TEXT_BYTES);
  const passBytes = entries['pass.json'];
  if (!passBytes) {
    throw new Error('The archive has no pass.json.');
  }
  const translations = readTranslations(entries);
  // Wallet accepts trailing commas, so issuers ship them.
  const json: unknown = JSON5.parse(decodeText(passBytes), (key, value: unknown) =>
    typeof value === 'string' && LOCALIZABLE_KEYS.has(key)
      ? (translations.get(value) ?? value)
      : value,
  );
  const result = passJsonSchema.safeParse(json);
  if (!result.success) {
    throw new Error(`pass.json is invalid: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}
