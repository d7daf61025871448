import {compile} from 'html-to-text';

const BLOCK_ELEMENTS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'td', 'th'];

export const convertHtmlToText = compile({
  wordwrap: false,
  limits: {maxDepth: 200},
  selectors: [
    {selector: 'a', format: 'inline'},
    {selector: 'img', format: 'skip'},
    ...BLOCK_ELEMENTS.map(selector => ({
      selector,
      format: 'block',
      options: {leadingLineBreaks: 1, trailingLineBreaks: 1},
    })),
  ],
});
