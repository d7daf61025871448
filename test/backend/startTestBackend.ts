import {generateBackendSecret} from '@keychime/protocol';
import type {Integrations, PushKind} from '../../server/src/dependencies';
import {DAY_MS} from '../../server/src/durations';
import {createRelayTokens} from '../../server/src/entitlements/createRelayTokens';
import {
  createLicenceVerifier,
  issueLicenceKey,
  type Licence,
} from '../../server/src/entitlements/licenceKeys';
import type {ServerLimits} from '../../server/src/serverLimits';
import {startServer} from '../../server/src/startServer';
import type {Repository} from '../../server/src/storage/Repository';
import {createMemoryRepository} from './createMemoryRepository';
import {
  fakeExchangeRateProvider,
  fakeGeocoder,
  fakeReceiptVerifier,
  fakeWeatherProvider,
} from './fakeIntegrations';

/** Constant, so that a licence key stays valid when the backend is started again. */
const LICENCE_SECRET = 'licence-secret-of-the-test-backend';

/** Every test client has the same loopback address, and would share one client's limit. */
const REQUESTS_PER_MINUTE = 100_000;

export type TestBackendOptions = {
  port?: number;
  repository?: Repository;
  /** Replaces the fakes. An undefined entry is not configured. */
  integrations?: Integrations;
  limits?: Partial<ServerLimits>;
  trustedProxies?: string;
  getNow?: () => number;
  writeLog?: (message: string) => void;
};

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

/** Starts the production server on loopback with in-memory dependencies and a new token secret. */
export async function startTestBackend(options: TestBackendOptions = {}) {
  const {port = 0, repository = createMemoryRepository(), trustedProxies} = options;
  const {getNow = Date.now, writeLog = () => {}} = options;
  const tokenSecret = generateBackendSecret();
  const sentPushes: {deviceToken: string; kind: PushKind}[] = [];
  const integrations: Integrations = {
    appStore: fakeReceiptVerifier,
    googlePlay: fakeReceiptVerifier,
    licences: createLicenceVerifier(LICENCE_SECRET),
    apns: {
      async sendPush(deviceToken, kind) {
        sentPushes.push({deviceToken, kind});
        return 'sent';
      },
    },
    geocoding: fakeGeocoder,
    weather: fakeWeatherProvider,
    currency: fakeExchangeRateProvider,
    ...options.integrations,
  };
  const limits = {requestsPerMinute: REQUESTS_PER_MINUTE, ...options.limits};
  const server = await startServer(
    {repository, integrations, getNow, writeLog},
    {host: '127.0.0.1', port, tokenSecret, trustedProxies, limits},
  );
  const getDefaultExpiry = () => getNow() + 365 * DAY_MS;

  return {
    url: `http://127.0.0.1:${server.port}`,
    port: server.port,
    sentPushes,
    /** Returns a desktop licence key; by default for one year and any desktop. */
    issueLicence: (licence: Partial<Licence> = {}) =>
      issueLicenceKey(LICENCE_SECRET, {period: 'year', expiresAt: getDefaultExpiry(), ...licence}),
    /** Returns the relay token of a paid phone. */
    createPhoneToken: (expiresAt = getDefaultExpiry()) =>
      createRelayTokens(tokenSecret, getNow).issuePhoneToken(expiresAt),
    close: server.close,
  };
}
