import {decodeFileText, parseFileSyntax, TemplateFileError} from '@keychime/protocol';
import {parse as parsePropertyList} from 'fast-plist';

export function normalizeLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

export function readText(bytes: Uint8Array): string {
  return normalizeLineEnds(decodeFileText(bytes));
}

/** Rewrites CDATA sections and upper-case hexadecimal references, which fast-plist leaves as text. */
function normalizeXmlEscapes(xml: string): string {
  return xml.replace(/<!\[CDATA\[([^]*?)(?:\]\]>|$)|&#x\w+;/g, (match, characterData?: string) =>
    characterData === undefined
      ? match.toLowerCase()
      : characterData.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
  );
}

export function readPropertyList(bytes: Uint8Array): unknown {
  const xml = readText(bytes);
  // fast-plist returns a partial result for a truncated document.
  if (!xml.includes('</plist>')) {
    throw new TemplateFileError('invalidSyntax', 'The property list has no closing </plist> tag.');
  }
  return parseFileSyntax('XML', () => parsePropertyList(normalizeXmlEscapes(xml)));
}
