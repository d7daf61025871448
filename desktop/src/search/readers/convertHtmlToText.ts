import {Tokenizer} from 'htmlparser2';
import {MAX_TEXT_LENGTH} from './limits';

const INVISIBLE_ELEMENT_PATTERN = /^(script|style|title)$/i;
const PARAGRAPH_ELEMENT_PATTERN = /^(blockquote|h[1-6]|hr|ol|p|pre|table|ul)$/i;
const LINE_ELEMENT_PATTERN =
  /^(address|article|caption|center|d[dt]|div|figcaption|footer|header|li|section|t[dhr])$/i;

function ignoreToken(): void {}

/** Uses the tokenizer alone, because the parser's time is quadratic in the nesting depth. */
export function convertHtmlToText(html: string): string {
  let text = '';
  let lineBreakCount = 0;
  let isInvisible = false;
  let isPreformatted = false;

  function appendText(content: string): void {
    if (isInvisible || text.length > MAX_TEXT_LENGTH || (lineBreakCount > 0 && !content.trim())) {
      return;
    }
    text += '\n'.repeat(lineBreakCount) + (isPreformatted ? content : content.replace(/\s+/g, ' '));
    lineBreakCount = 0;
  }

  function handleTag(name: string, isOpening: boolean): void {
    isInvisible = isOpening && INVISIBLE_ELEMENT_PATTERN.test(name);
    if (/^pre$/i.test(name)) {
      isPreformatted = isOpening;
    }
    if (PARAGRAPH_ELEMENT_PATTERN.test(name)) {
      lineBreakCount = 2;
    } else if (LINE_ELEMENT_PATTERN.test(name)) {
      lineBreakCount = Math.max(lineBreakCount, 1);
    } else if (/^br$/i.test(name)) {
      lineBreakCount = Math.min(lineBreakCount + 1, 2);
    }
  }

  const tokenizer = new Tokenizer(
    {decodeEntities: true},
    {
      ontext: (start, end) => appendText(html.slice(start, end)),
      ontextentity: codePoint => appendText(String.fromCodePoint(codePoint)),
      onopentagname: (start, end) => handleTag(html.slice(start, end), true),
      onclosetag: (start, end) => handleTag(html.slice(start, end), false),
      onattribdata: ignoreToken,
      onattribend: ignoreToken,
      onattribentity: ignoreToken,
      onattribname: ignoreToken,
      oncdata: ignoreToken,
      oncomment: ignoreToken,
      ondeclaration: ignoreToken,
      onend: ignoreToken,
      onopentagend: ignoreToken,
      onprocessinginstruction: ignoreToken,
      onselfclosingtag: ignoreToken,
    },
  );
  tokenizer.write(html);
  tokenizer.end();
  return text
    .replace(/ {2,}/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim();
}
