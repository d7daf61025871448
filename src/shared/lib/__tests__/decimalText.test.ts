import {formatDecimal, parseDecimal} from '../decimalText';

it.each([
  ['1,234.5', 'en-GB', 1234.5],
  ['1,234', 'en-GB', 1234],
  ['1,234', 'de-DE', 1.234],
  ['1.234,5', 'de-DE', 1234.5],
  ['12,50', 'en-GB', 12.5],
  ['1 234,5', 'fr-FR', 1234.5],
  ['1,23,456', 'en-IN', 123456],
  ['1,234,567', 'en-GB', 1234567],
  ['0,125', 'en-GB', 0.125],
  ['0.125', 'de-DE', 0.125],
  ['١٢٫٥', 'ar-EG', 12.5],
  ['', 'en-GB', undefined],
  ['1.2.3', 'en-GB', undefined],
  ['1e3', 'en-GB', undefined],
])('parses %j in %s as %s', (text, locale, expected) => {
  expect(parseDecimal(text, locale)).toBe(expected);
});

it('formats with the decimal separator of the locale', () => {
  expect(formatDecimal(1.234, 'de-DE')).toBe('1,234');
});
