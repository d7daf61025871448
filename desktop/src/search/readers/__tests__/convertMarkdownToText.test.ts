import {convertMarkdownToText} from '../convertMarkdownToText';

it.each([
  ['## Food\n**Hot** `tarts`', 'Food\n\nHot tarts'],
  ['- One\n  - Two\n\n3. Six', '• One\n  • Two\n\n3. Six'],
  ['See [the map](https://example.com/a)', 'See the map\n\nhttps://example.com/a'],
  ['![Tram](tram.png) in [[Lisbon]]', 'Tram in Lisbon'],
  ['```\na * b\n```\nList<String>', 'a * b\n\nList<String>'],
  ['| a | b |\n| - | - |\n| 1 | 2 |', 'a\tb\t\n1\t2'],
])('converts %j to %j', (markdown, expectedText) => {
  expect(convertMarkdownToText(markdown)).toBe(expectedText);
});
