import {createPrivateKey, type KeyObject, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import type {Integrations} from '../dependencies';
import {describeError} from '../describeError';
import {createAppStoreVerifier} from '../entitlements/createAppStoreVerifier';
import {createGooglePlayVerifier} from '../entitlements/createGooglePlayVerifier';
import {serviceAccountSchema} from '../entitlements/googleServiceAccount';
import {createLicenceVerifier} from '../entitlements/licenceKeys';
import {createFrankfurterClient} from '../values/createFrankfurterClient';
import {createForecastClient, createGeocodingClient} from '../values/openMeteoClients';
import {createApnsClient} from '../wake/createApnsClient';
import type {Config} from './parseConfig';

type FileVariable = Extract<keyof Config, `${string}_FILE`>;

const FILE_FORMATS: Record<FileVariable, string> = {
  APNS_KEY_FILE: 'a P-256 private key in PEM, encoded as UTF-8',
  APP_STORE_ROOT_CERTIFICATE_FILE: 'an X.509 certificate in DER or PEM',
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: 'a service account key in JSON, encoded as UTF-8',
};

/** Returns undefined if `variable` is unset. The error never quotes the content, which is secret. */
function loadFile<Content>(
  config: Config,
  variable: FileVariable,
  parseContent: (bytes: Buffer) => Content,
): Content | undefined {
  const filePath = config[variable];
  try {
    return filePath === undefined ? undefined : parseContent(readFileSync(filePath));
  } catch (error) {
    const problem = `cannot be read as ${FILE_FORMATS[variable]} (${describeError(error)})`;
    throw new Error(`${variable}: ${filePath} ${problem}`, {cause: error});
  }
}

function parseApnsKey(bytes: Buffer): KeyObject {
  const key = createPrivateKey(new TextDecoder().decode(bytes));
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') {
    throw new TypeError('ES256 requires a key on the P-256 curve');
  }
  return key;
}

function createApns(config: Config, getNow: () => number) {
  const {APNS_URL: url, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId} = config;
  const privateKey = loadFile(config, 'APNS_KEY_FILE', parseApnsKey);
  return privateKey && keyId && teamId
    ? createApnsClient({url, privateKey, keyId, teamId, getNow})
    : undefined;
}

function createAppStore(config: Config, isSandbox: boolean) {
  const appAppleId = config.APP_STORE_APP_ID;
  const rootCertificate = loadFile(
    config,
    'APP_STORE_ROOT_CERTIFICATE_FILE',
    bytes => new X509Certificate(bytes).raw,
  );
  return rootCertificate && appAppleId
    ? createAppStoreVerifier({rootCertificate, appAppleId, isSandbox})
    : undefined;
}

function createGooglePlay(config: Config, isSandbox: boolean, getNow: () => number) {
  const apiUrl = config.GOOGLE_PLAY_URL;
  const serviceAccount = loadFile(config, 'GOOGLE_PLAY_SERVICE_ACCOUNT_FILE', bytes =>
    serviceAccountSchema.parse(JSON.parse(new TextDecoder().decode(bytes))),
  );
  return serviceAccount && createGooglePlayVerifier({apiUrl, serviceAccount, isSandbox, getNow});
}

/** Returns a client for each configured integration, and undefined for each other one. */
export function createIntegrations(config: Config, getNow: () => number) {
  const {LICENCE_SECRET, GEOCODING_URL, WEATHER_URL, CURRENCY_URL} = config;
  const isSandbox = config.STORE_ENVIRONMENT === 'sandbox';
  return {
    apns: createApns(config, getNow),
    appStore: createAppStore(config, isSandbox),
    googlePlay: createGooglePlay(config, isSandbox, getNow),
    licences: LICENCE_SECRET ? createLicenceVerifier(LICENCE_SECRET) : undefined,
    geocoding: GEOCODING_URL ? createGeocodingClient(GEOCODING_URL) : undefined,
    weather: WEATHER_URL ? createForecastClient(WEATHER_URL) : undefined,
    currency: CURRENCY_URL ? createFrankfurterClient(CURRENCY_URL) : undefined,
  } satisfies Integrations;
}
