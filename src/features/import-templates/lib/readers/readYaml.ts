import {assertExpandedSize, TemplateFileError} from '@keychime/protocol';
import {FAILSAFE_SCHEMA, loadAll, mergeTag, YAMLException} from 'js-yaml';
import {readText} from './readDocument';

/** Every scalar stays a string, so `replace: 007` keeps its zeros. */
const SCHEMA = FAILSAFE_SCHEMA.withTags(mergeTag);

/** Returns the approximate length of `value` with every alias written out. */
function measureExpandedSize(value: unknown, knownSizes: Map<object, number>): number {
  if (typeof value !== 'object' || value === null) {
    return String(value).length;
  }
  let size = knownSizes.get(value);
  if (size === undefined) {
    // A node that contains itself reads this value.
    knownSizes.set(value, Infinity);
    size = 0;
    for (const [key, child] of Object.entries(value)) {
      size += key.length + measureExpandedSize(child, knownSizes);
    }
    knownSizes.set(value, size);
  }
  return size;
}

function parseDocuments(text: string): unknown[] {
  try {
    return loadAll(text, {schema: SCHEMA}).filter(Boolean);
  } catch (error) {
    const mark = error instanceof YAMLException ? error.mark : undefined;
    const message = `The file is not valid YAML. ${error}`;
    throw new TemplateFileError('invalidSyntax', message, mark && mark.line + 1);
  }
}

export function readYaml(bytes: Uint8Array): unknown {
  const text = readText(bytes);
  const documents = parseDocuments(text);
  if (documents.length > 1) {
    throw new TemplateFileError(
      'unknownFormat',
      `Expected 1 YAML document, found ${documents.length}.`,
    );
  }
  // Every alias starts with an asterisk.
  if (text.includes('*')) {
    assertExpandedSize(measureExpandedSize(documents, new Map()));
  }
  return documents[0];
}
