import MarkdownIt, {type Token} from 'markdown-it';

const WIKI_LINK_PATTERN = /!?\[\[([^[\]]+)\]\]/g;

const markdownParser = new MarkdownIt();

function formatToken(token: Token): string {
  switch (token.type) {
    case 'text':
      return token.content.replace(WIKI_LINK_PATTERN, '$1');
    case 'list_item_open':
      return `${' '.repeat(token.level - 1)}${token.info ? `${token.info}.` : '•'} `;
    case 'th_close':
    case 'td_close':
      return '\t';
    case 'softbreak':
    case 'hardbreak':
    case 'tr_close':
    case 'heading_close':
    case 'paragraph_close':
      return '\n';
    default:
      return token.children?.map(formatToken).join('') ?? token.content;
  }
}

function isTopLevelBlockEnd(token: Token): boolean {
  return token.level === 0 && token.nesting !== 1;
}

function listWebLinks(tokens: Token[]): string[] {
  return tokens
    .flatMap(token => token.children ?? [])
    .filter(token => token.type === 'link_open' && token.markup !== 'autolink')
    .map(token => String(token.attrGet('href')))
    .filter(url => /^https?:/i.test(url));
}

/** Removes the markup. The targets of web links follow the text, so that snippets omit them. */
export function convertMarkdownToText(markdown: string): string {
  const tokens = markdownParser.parse(markdown, {});
  const parts = tokens.map(token => formatToken(token) + (isTopLevelBlockEnd(token) ? '\n' : ''));
  return (parts.join('') + [...new Set(listWebLinks(tokens))].join('\n')).trim();
}
