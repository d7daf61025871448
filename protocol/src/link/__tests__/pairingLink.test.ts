import fc from 'fast-check';
import {deviceNameSchema, formatPairingLink, parsePairingLink, type PairingLink} from '..';

const PROPERTY_OPTIONS = {seed: 3986, numRuns: 1000};

const LINK: PairingLink = {
  desktopId: 'ab565d2c-1d5c-88f0-a69c-24f4aefd1e76',
  desktopName: 'Sam’s Mac & PC',
  desktopPublicKey: '9WiHjqd9KHZO_clXgnk7buvJesI1Xg1eixWmjw6j-kM',
  addresses: ['127.0.0.1:24463', '[::1]:24463'],
  secret: 'A'.repeat(43),
};
const LINK_TEXT = formatPairingLink(LINK);

it('parses a formatted link with any valid desktop name to the same values', () => {
  const nameArbitrary = fc
    .string({unit: 'grapheme', maxLength: 10})
    .filter(name => deviceNameSchema.safeParse(name).data === name);
  const property = fc.property(nameArbitrary, desktopName => {
    const link = {...LINK, desktopName};

    expect(parsePairingLink(formatPairingLink(link))).toEqual({status: 'valid', link});
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('does not throw when arbitrary text replaces a part of a link', () => {
  const editArbitrary = fc.tuple(
    fc.nat(LINK_TEXT.length),
    fc.nat(20),
    fc.oneof(fc.string(), fc.string({unit: 'binary'})),
  );
  const property = fc.property(editArbitrary, ([index, removedLength, insertedText]) => {
    const text = LINK_TEXT.slice(0, index) + insertedText + LINK_TEXT.slice(index + removedLength);

    expect(() => parsePairingLink(text)).not.toThrow();
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('accepts no truncated link', () => {
  for (let length = 0; length < LINK_TEXT.length; length++) {
    expect(parsePairingLink(LINK_TEXT.slice(0, length)).status).not.toBe('valid');
  }
});

it('parses a link that a terminal wrapped over several lines', () => {
  const wrappedText = ` ${LINK_TEXT.replace(/.{80}/g, '$&\r\n')}\n`;

  expect(parsePairingLink(wrappedText)).toEqual({status: 'valid', link: LINK});
});

it.each([
  ['WIFI:S:Home;T:WPA;;', 'foreign'],
  ['keychime://template?id=1', 'foreign'],
  ['keychime://pair?v=2&token=abc', 'unsupportedVersion'],
  ['keychime://pair?v=1&name=Mac', 'malformed'],
])('classifies %s as %s', (text, expectedStatus) => {
  expect(parsePairingLink(text).status).toBe(expectedStatus);
});

it.each([
  'desktop.invalid:80',
  '127.0.0.1.invalid:80',
  '127.0.0.1:80@desktop.invalid:80',
  '127.0.0.1:99999',
  '127.0.0.1',
])('drops the address %s, which is not a local host and port', address => {
  const parsedLink = parsePairingLink(formatPairingLink({...LINK, addresses: [address]}));

  expect(parsedLink).toMatchObject({link: {addresses: []}});
});
