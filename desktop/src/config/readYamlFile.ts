import {isUtf8} from 'node:buffer';
import {readFileSync} from 'node:fs';
import YAML from 'yaml';
import {z} from 'zod';
import {getErrorMessage, UserError} from '../errors';
import {decodeText} from '../lib/decodeText';

/** A key whose entries are all commented out has the value null, and means "not set". */
function omitNull(_key: unknown, value: unknown): unknown {
  return value ?? undefined;
}

function parseYaml(bytes: Buffer): unknown {
  const text = decodeText(bytes);
  if (text.includes('\0') || (text.includes('\uFFFD') && !isUtf8(bytes))) {
    throw new Error('Save it with the UTF-8 encoding.');
  }
  return YAML.parse(text.replace(/\r\n?/g, '\n'), omitNull) ?? {};
}

/** Throws a `UserError` that names `filePath` and every invalid value. */
export function readYamlFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(parseYaml(readFileSync(filePath)));
  } catch (error) {
    const details = error instanceof z.ZodError ? z.prettifyError(error) : getErrorMessage(error);
    throw new UserError(`Cannot use ${filePath}:\n${details}`);
  }
}
