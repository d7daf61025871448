import {generateKeyPairSync} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {createTemporaryDirectory} from '../../../../test/backend/createTemporaryDirectory';
import {trackResources} from '../../../../test/backend/trackResources';
import {createIntegrations} from '../createIntegrations';
import {parseConfig} from '../parseConfig';

const closeAfterTest = trackResources();
const REQUIRED_VARIABLES = {DATABASE_URL: 'postgres://localhost/db', TOKEN_SECRET: 's'.repeat(32)};
const RSA_KEY = generateKeyPairSync('rsa', {modulusLength: 2048})
  .privateKey.export({type: 'pkcs8', format: 'pem'})
  .toString();

function writeTemporaryFile(content: string): string {
  const filePath = path.join(closeAfterTest(createTemporaryDirectory()).directory, 'key');
  writeFileSync(filePath, content);
  return filePath;
}

function loadIntegrations(variables: Record<string, string>) {
  return createIntegrations(parseConfig({...REQUIRED_VARIABLES, ...variables}), Date.now);
}

it('configures no integration from the required and empty variables', () => {
  expect(loadIntegrations({WEATHER_URL: '', APNS_KEY_ID: ''})).toEqual({});
});

it.each([
  [{TOKEN_SECRET: 'short'}, 'TOKEN_SECRET: must have at least 32 characters'],
  [{DATABASE_URL: 'mysql://localhost'}, 'DATABASE_URL: must be a postgres:// URL'],
  [{PORT: '70000'}, 'PORT:'],
  [{CURRENCY_URL: 'localhost:8080'}, 'CURRENCY_URL: must be an http or https URL'],
  [{APNS_KEY_ID: 'KEY'}, 'APNS_TEAM_ID: must be set with APNS_KEY_ID'],
  [{STORE_ENVIRONMENT: 'xcode'}, 'STORE_ENVIRONMENT:'],
])('refuses %j with a message that names the variable', (variables, expectedMessage) => {
  expect(() => parseConfig({...REQUIRED_VARIABLES, ...variables})).toThrow(expectedMessage);
});

it('loads a service account file that has a byte order mark', () => {
  const account = {
    client_email: 'a@example.com',
    private_key: RSA_KEY,
    token_uri: 'http://localhost',
  };
  const filePath = writeTemporaryFile(`\uFEFF${JSON.stringify(account)}\r\n`);

  expect(loadIntegrations({GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: filePath}).googlePlay).toBeDefined();
});

it('refuses a malformed key file without quoting its content', () => {
  const filePath = writeTemporaryFile('secret content');

  expect(() => loadIntegrations({GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: filePath})).toThrow(
    /^GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: \S+ cannot be read as .* \(SyntaxError\)$/,
  );
});

it('refuses an RSA key as the APNs key', () => {
  const variables = {
    APNS_KEY_FILE: writeTemporaryFile(RSA_KEY),
    APNS_KEY_ID: 'K',
    APNS_TEAM_ID: 'T',
  };

  expect(() => loadIntegrations(variables)).toThrow('a P-256 private key');
});
