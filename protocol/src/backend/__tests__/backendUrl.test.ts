import {backendUrlSchema} from '../backendUrl';

it.each([
  ['https://example.com', 'https://example.com'],
  [' https://example.com/keychime/ ', 'https://example.com/keychime'],
  ['http://localhost:8080/', 'http://localhost:8080'],
  ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
])('parses %j as %j', (input, expectedUrl) => {
  expect(backendUrlSchema.parse(input)).toBe(expectedUrl);
});

it.each([
  ['', 'absolute URL'],
  ['example.com', 'absolute URL'],
  ['http://example.com', 'https'],
  ['http://127.0.0.1.example.com', 'https'],
  ['ftp://localhost', 'https'],
  ['https://user:password@example.com', 'credentials'],
  ['https://example.com?key=1', 'query'],
])('refuses %j with a message about %s', (input, expectedMessage) => {
  expect(() => backendUrlSchema.parse(input)).toThrow(expectedMessage);
});
