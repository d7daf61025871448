import {type BackendClientOptions, createBackendTransport} from './backendTransport';
import {deriveDesktopId, deriveReplyId, generateBackendSecret} from './identifiers';
import {RELAY_CONTENT_TYPE, RELAY_HEADERS, RELAY_WAIT_PREFERENCE} from './relayFormat';
import {
  type ExchangeRateResponse,
  exchangeRateResponseSchema,
  type LicenceProof,
  type StoreReceipt,
  type VerifiedEntitlement,
  verifiedEntitlementSchema,
  type WakeRegistration,
  type WeatherResponse,
  weatherResponseSchema,
} from './routeSchemas';

export type RelayRequest = {
  desktopId: string;
  /** The `token` of the phone's paid entitlement. */
  token: string;
  envelope: Uint8Array;
};

/** Every method settles within `BACKEND_TIMEOUT_MS` and rejects only with a `BackendError`. */
export type BackendClient = {
  getWeather(place: string): Promise<WeatherResponse>;
  getExchangeRate(from: string, to: string): Promise<ExchangeRateResponse>;
  /** An expired or revoked purchase gives the free tier; a forged one is an error. */
  verifyEntitlement(proof: StoreReceipt | LicenceProof): Promise<VerifiedEntitlement>;
  /** A registration expires 30 days after the last call for its address. */
  registerWakeAddress(address: string, registration: WakeRegistration): Promise<void>;
  removeWakeAddress(address: string): Promise<void>;
  notifyWakeAddress(address: string): Promise<void>;
  /** Sends a request envelope to the desktop and returns its response envelope. */
  relayEnvelope(request: RelayRequest): Promise<Uint8Array>;
  /** Rejects with `desktopNotConnected` or `desktopUnpaid` unless requests reach `connectionId`. */
  checkRelayConnection(desktopSecret: string, connectionId: string): Promise<void>;
};

function createJsonRequest(method: string, body: object): RequestInit {
  return {method, headers: {'content-type': 'application/json'}, body: JSON.stringify(body)};
}

function getWakePath(address: string): string {
  return `/wake/${encodeURIComponent(address)}`;
}

export function createBackendClient(options: BackendClientOptions): BackendClient {
  const {runExchange, requestJson, requestWithoutResult} = createBackendTransport(options);

  return {
    getWeather: place =>
      requestJson(weatherResponseSchema, `/values/weather?place=${encodeURIComponent(place)}`),

    getExchangeRate: (from, to) =>
      requestJson(
        exchangeRateResponseSchema,
        `/values/currency?from=${encodeURIComponent(from)}&to=${encodeURIComponent(to)}`,
      ),

    verifyEntitlement: proof =>
      requestJson(
        verifiedEntitlementSchema,
        '/entitlements/verify',
        createJsonRequest('POST', proof),
      ),

    registerWakeAddress: (address, registration) =>
      requestWithoutResult(getWakePath(address), createJsonRequest('PUT', registration)),

    removeWakeAddress: address => requestWithoutResult(getWakePath(address), {method: 'DELETE'}),

    notifyWakeAddress: address => requestWithoutResult(getWakePath(address), {method: 'POST'}),

    relayEnvelope: ({desktopId, token, envelope}) =>
      runExchange(async sendRequest => {
        const path = `/relay/${encodeURIComponent(desktopId)}`;
        const replySecret = generateBackendSecret();
        const postResponse = await sendRequest(path, {
          method: 'POST',
          headers: {
            authorization: `Bearer ${token}`,
            'content-type': RELAY_CONTENT_TYPE,
            prefer: RELAY_WAIT_PREFERENCE,
            [RELAY_HEADERS.replyId]: deriveReplyId(replySecret),
          },
          body: new Uint8Array(envelope),
        });
        const inboxRequest = {headers: {[RELAY_HEADERS.replySecret]: replySecret}};
        const response =
          postResponse.status === 202
            ? await sendRequest(`${path}/inbox`, inboxRequest)
            : postResponse;
        return new Uint8Array(await response.arrayBuffer());
      }),

    checkRelayConnection: (desktopSecret, connectionId) =>
      requestWithoutResult(`/relay/${deriveDesktopId(desktopSecret)}/connection`, {
        headers: {
          [RELAY_HEADERS.desktopSecret]: desktopSecret,
          [RELAY_HEADERS.connectionId]: connectionId,
        },
      }),
  };
}
