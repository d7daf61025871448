import {TemplateFileError} from './TemplateFileError';

export const MAX_TEMPLATE_FILE_BYTES = 10_000_000;

const MAX_EXPANDED_BYTES = 50_000_000;
/** The approximate size of a stored template with a short body and one blank. */
const RECORD_BYTES = 500;

export function assertTemplateFileSize(byteCount: number): void {
  if (byteCount > MAX_TEMPLATE_FILE_BYTES) {
    throw new TemplateFileError(
      'fileTooLarge',
      `The file is too large: ${byteCount} bytes, with a limit of ${MAX_TEMPLATE_FILE_BYTES} (10 MB).`,
    );
  }
}

/** Bounds the result of decompression, YAML aliases and nested snippets. */
export function assertExpandedSize(byteCount: number): void {
  if (byteCount > MAX_EXPANDED_BYTES) {
    throw new TemplateFileError(
      'expansionTooLarge',
      `The file is too large: it expands past ${MAX_EXPANDED_BYTES} bytes (50 MB).`,
    );
  }
}

/** Refuses a file whose entries would exceed the expansion limit once stored. */
export function assertEntryCount(entryCount: number): void {
  assertExpandedSize(entryCount * RECORD_BYTES);
}

/** Decodes UTF-8 and drops a byte order mark. */
export function decodeFileText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new TemplateFileError('invalidEncoding', 'The file is not valid UTF-8.');
  }
}

/** Runs `parseContent` and reports its failure as a `TemplateFileError`. */
export function parseFileSyntax<Result>(syntaxName: string, parseContent: () => Result): Result {
  try {
    return parseContent();
  } catch (error) {
    throw new TemplateFileError('invalidSyntax', `The file is not valid ${syntaxName}. ${error}`);
  }
}

export function decodeFileJson(bytes: Uint8Array): unknown {
  const text = decodeFileText(bytes);
  return parseFileSyntax('JSON', () => JSON.parse(text));
}
