import type {KeyObject} from 'node:crypto';
import {BackendError} from '@keychime/protocol';
import {SignJWT} from 'jose';
import {z} from 'zod';
import {APPLICATION_ID} from '../applicationId';
import type {PushKind, PushSender} from '../dependencies';
import {HOUR_MS, MINUTE_MS} from '../durations';
import {createTokenCache} from '../http/createTokenCache';
import {createHttp2Client} from './createHttp2Client';

/** APNs refuses a token that is older than 60 minutes, and renewal within 20 minutes. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS;

const MESSAGES = {
  background: {priority: 5, payload: {aps: {'content-available': 1}}},
  alert: {
    priority: 10,
    payload: {
      aps: {
        alert: {title: 'A pass has arrived', body: 'Open Keychime to add it to your wallet.'},
        sound: 'default',
        'content-available': 1,
      },
    },
  },
};

const errorBodySchema = z.object({reason: z.string()});

type ApnsOptions = {
  url: string;
  privateKey: KeyObject;
  keyId: string;
  teamId: string;
  getNow: () => number;
};

export function createApnsClient(options: ApnsOptions): PushSender & {close(): void} {
  const {url, privateKey, keyId, teamId, getNow} = options;
  const client = createHttp2Client(url);
  const {sendWithToken} = createTokenCache(signProviderToken, PROVIDER_TOKEN_LIFETIME_MS, getNow);

  function signProviderToken(): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({alg: 'ES256', kid: keyId})
      .setIssuer(teamId)
      .setIssuedAt(new Date(getNow()))
      .sign(privateKey);
  }

  /** Returns null if the connection failed. */
  async function postNotification(deviceToken: string, kind: PushKind, providerToken: string) {
    const {priority, payload} = MESSAGES[kind];
    const headers = {
      authorization: `bearer ${providerToken}`,
      'apns-topic': APPLICATION_ID,
      'apns-push-type': kind,
      'apns-priority': priority,
      // The next hourly wake-up supersedes an undelivered one.
      'apns-expiration': Math.floor((getNow() + HOUR_MS) / 1000),
    };
    return client.postJson(`/3/device/${deviceToken}`, headers, payload).then(
      ({status, body}) => ({status, reason: errorBodySchema.safeParse(body).data?.reason}),
      () => null,
    );
  }

  return {
    async sendPush(deviceToken, kind) {
      const response = await sendWithToken(
        providerToken => postNotification(deviceToken, kind, providerToken),
        refusal => refusal?.reason === 'ExpiredProviderToken',
      );
      if (response === null || response.status === 429 || response.status >= 500) {
        return 'retryLater';
      }
      const {status, reason} = response;
      if (status === 410) {
        return 'unregistered';
      }
      if (status !== 200) {
        throw new BackendError('upstreamFailure', `APNs answered with status ${status}: ${reason}`);
      }
      return 'sent';
    },
    close: client.close,
  };
}
