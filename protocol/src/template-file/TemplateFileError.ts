export type TemplateFileErrorCode =
  | 'fileTooLarge'
  | 'expansionTooLarge'
  | 'unknownFormat'
  | 'unsupportedVersion'
  | 'invalidEncoding'
  | 'invalidSyntax';

/** A failure of the whole file, as opposed to one of its entries. */
export class TemplateFileError extends Error {
  override readonly name = 'TemplateFileError';
  readonly code: TemplateFileErrorCode;
  /** One-based. Present if the parser reports the position of a syntax error. */
  readonly lineNumber?: number;

  constructor(code: TemplateFileErrorCode, message: string, lineNumber?: number) {
    super(message);
    this.code = code;
    this.lineNumber = lineNumber;
  }
}
