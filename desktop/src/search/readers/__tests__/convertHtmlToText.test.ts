import {convertHtmlToText} from '../convertHtmlToText';

it.each([
  ['<p>One\n  two</p>\n<p>Six</p>', 'One two\n\nSix'],
  ['<div>One<br>two</div><div>Six</div>', 'One\ntwo\nSix'],
  ['<b>Lis</b>bon &amp; <i>Porto</i>', 'Lisbon & Porto'],
  ['<TITLE>a</TITLE><script>b<c</script><!-- d -->Lisbon', 'Lisbon'],
  ['<pre>One\ntwo</pre>', 'One\ntwo'],
])('converts %j to %j', (html, expectedText) => {
  expect(convertHtmlToText(html)).toBe(expectedText);
});

it.each([
  ['200,000 unclosed elements', '<div>'.repeat(200_000)],
  ['a 2 MB inline image', `<img src="data:image/png;base64,${'A'.repeat(2_000_000)}">`],
])('returns the text that follows %s', (_, html) => {
  expect(convertHtmlToText(`${html}Lisbon`)).toBe('Lisbon');
});
