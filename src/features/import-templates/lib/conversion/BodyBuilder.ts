import {
  escapeBodyText,
  formatToken,
  MAX_BODY_LENGTH,
  type BlankDraft,
  type ShareType,
} from '@keychime/protocol';
import {SkippedEntryError, type ImportNote} from '../importResult';
import {toBlankKey} from './names';

const MAX_NESTING_DEPTH = 10;
const MAX_SOURCE_LENGTH = 20 * MAX_BODY_LENGTH;

/** `name` is the label and the basis of the key. */
export type BlankRequest = Partial<Omit<BlankDraft, 'key' | 'label'>> & {name: string};

/** Collects the body, blanks and notes of one entry. Throws `SkippedEntryError` at a limit. */
export class BodyBuilder {
  readonly blanks: BlankDraft[] = [];
  /** Keyed by code and detail, so that a repeated macro is noted once. */
  readonly notes = new Map<string, ImportNote>();
  readonly shareTypes = new Set<ShareType>();
  /** The body with each token written as its key. */
  plainText = '';
  /** The body without its tokens. */
  literalText = '';
  /** The number of characters read, including nested snippets, options and defaults. */
  sourceLength = 0;

  private readonly keysByIdentity = new Map<string, string>();
  private readonly usedKeys = new Set<string>();
  private body = '';
  /** Not yet escaped, because `{{` can span two appended texts. */
  private pendingText = '';
  private nestingDepth = 0;

  /** Appends `source`, passing each match of the global `macroPattern` to `appendMacro`. */
  appendSource(
    source: string,
    macroPattern: RegExp,
    appendMacro: (match: RegExpExecArray) => void,
  ): void {
    this.countSourceLength(source.length);
    if (++this.nestingDepth > MAX_NESTING_DEPTH) {
      throw new SkippedEntryError('nestingTooDeep');
    }
    let offset = 0;
    while (offset < source.length) {
      // A nested snippet moves lastIndex of the same pattern.
      macroPattern.lastIndex = offset;
      const match = macroPattern.exec(source);
      this.appendText(source.slice(offset, match?.index));
      if (!match) {
        break;
      }
      offset = macroPattern.lastIndex;
      appendMacro(match);
    }
    this.nestingDepth--;
  }

  appendText(text: string): void {
    this.pendingText += text;
    this.plainText += text;
    this.literalText += text;
    this.assertBodyLength();
  }

  /** Requests with the same `identity` share one blank. */
  appendBlank(request: BlankRequest, identity = `unnamed:${this.blanks.length}`): void {
    // A backslash would escape the token and has no escape itself, so it becomes a default value.
    const text = this.pendingText;
    if (text.endsWith('\\') || text.endsWith('\\{')) {
      const index = text.search(/\\[\\{]*$/);
      const defaultValue = text.slice(index);
      this.pendingText = text.slice(0, index);
      this.appendToken(this.defineBlank({name: 'backslash', defaultValue}, defaultValue));
    }
    const key = this.defineBlank(request, identity);
    this.appendToken(key);
    this.plainText += key;
  }

  addNote(code: ImportNote['code'], detail = ''): void {
    this.notes.set(code + detail, {code, detail});
  }

  buildBody(): string {
    this.body += escapeBodyText(this.pendingText);
    this.pendingText = '';
    this.assertBodyLength();
    return this.body;
  }

  private appendToken(key: string): void {
    this.body = this.buildBody() + formatToken(key);
  }

  /** Returns the key of the blank with `identity`, creating the blank on first use. */
  private defineBlank({name, ...fields}: BlankRequest, identity: string): string {
    const existingKey = this.keysByIdentity.get(identity);
    if (existingKey) {
      return existingKey;
    }
    const baseKey = toBlankKey(name);
    let key = baseKey;
    for (let suffix = 2; this.usedKeys.has(key); suffix++) {
      key = `${baseKey} ${suffix}`;
    }
    const label = name.trim() + key.slice(baseKey.length);
    this.countSourceLength([name, fields.defaultValue, fields.options].join('').length);
    this.usedKeys.add(key);
    this.keysByIdentity.set(identity, key);
    this.blanks.push({key, label, type: 'text', source: 'none', required: true, ...fields});
    return key;
  }

  private countSourceLength(length: number): void {
    this.sourceLength += length;
    if (this.sourceLength > MAX_SOURCE_LENGTH) {
      throw new SkippedEntryError('bodyTooLong');
    }
  }

  private assertBodyLength(): void {
    if (this.body.length + this.pendingText.length > MAX_BODY_LENGTH) {
      throw new SkippedEntryError('bodyTooLong');
    }
  }
}
