import {createBackendClient, deriveDesktopId, generateBackendSecret} from '@keychime/protocol';
import {connectBackend} from '../../../desktop/src/backend';
import {createAppStoreSigner} from '../../../test/backend/createAppStoreSigner';
import {startServerProcess} from '../../../test/backend/startServerProcess';
import {waitUntil} from '../../../test/backend/waitUntil';
import {DAY_MS} from '../durations';
import {issueLicenceKey} from '../entitlements/licenceKeys';
import {closeAfterTest} from './setUpBackend';

const LICENCE_SECRET = generateBackendSecret();
const TOKEN_SECRET = generateBackendSecret();

/** Prepares production server processes, and phone and desktop pairs with real entitlements. */
export function setUpProduction(databaseUrl: string) {
  const appStore = closeAfterTest(createAppStoreSigner());

  async function startInstance(variables: Record<string, string> = {}) {
    return closeAfterTest(
      await startServerProcess({
        DATABASE_URL: databaseUrl,
        TOKEN_SECRET,
        LICENCE_SECRET,
        APP_STORE_ROOT_CERTIFICATE_FILE: appStore.rootCertificatePath,
        APP_STORE_APP_ID: '1',
        TRUSTED_PROXIES: '127.0.0.1',
        REQUESTS_PER_MINUTE: '100000',
        ...variables,
      }),
    );
  }

  /** The desktop answers each request with the request's own envelope. */
  async function connectPair(backendUrl: string) {
    const client = createBackendClient({backendUrl, fetch});
    const receipt = await appStore.signTransaction();
    const {token} = await client.verifyEntitlement({store: 'appStore', token: receipt});
    const desktopSecret = generateBackendSecret();
    const desktopId = deriveDesktopId(desktopSecret);
    const licenceKey = await issueLicenceKey(LICENCE_SECRET, {
      period: 'month',
      expiresAt: Date.now() + DAY_MS,
    });
    const desktop = closeAfterTest(
      connectBackend({
        backendUrl,
        desktopSecret,
        licenceKey,
        handleEnvelope: async envelope => envelope,
        checkIntervalMs: 200,
      }),
    );
    await waitUntil(() => desktop.getStatus().isConnected);

    async function relayText(text: string): Promise<string> {
      const request = {desktopId, token: String(token), envelope: Buffer.from(text)};
      return Buffer.from(await client.relayEnvelope(request)).toString();
    }

    return {client, relayText, desktopId, desktopSecret, licenceKey, receipt, token: String(token)};
  }

  return {startInstance, connectPair};
}
