import {createSecretKey} from 'node:crypto';
import {BackendError} from '@keychime/protocol';
import {type JWTPayload, jwtVerify, SignJWT} from 'jose';
import {DAY_MS} from '../durations';

/** Phones whose subscriptions end on the same day share one token, so a year has 366. */
const MAX_CACHED_PHONE_TOKENS = 1000;

export type RelayTokens = ReturnType<typeof createRelayTokens>;

/** Issues and checks the signed tokens with which the relay works without a database read. */
export function createRelayTokens(tokenSecret: string, getNow: () => number) {
  const key = createSecretKey(tokenSecret, 'utf8');
  const expiryByPhoneToken = new Map<string, number>();

  function signToken(claims: JWTPayload, expiresAt: number): Promise<string> {
    return new SignJWT(claims)
      .setProtectedHeader({alg: 'HS256'})
      .setExpirationTime(Math.ceil(expiresAt / 1000))
      .sign(key);
  }

  /** Returns 0 unless `token` is genuine, unexpired and has the expected `role` and `subject`. */
  async function getTokenExpiry(token: string, role: string, subject?: string): Promise<number> {
    const options = {algorithms: ['HS256'], currentDate: new Date(getNow()), subject};
    const result = await jwtVerify(token, key, options).catch(() => null);
    return result?.payload.role === role ? (result.payload.exp ?? 0) * 1000 : 0;
  }

  /** Returns the expiry of `token`, and caches it if the token is valid. */
  async function verifyPhoneToken(token: string): Promise<number> {
    const expiry = await getTokenExpiry(token, 'phone');
    if (expiry > 0) {
      if (expiryByPhoneToken.size >= MAX_CACHED_PHONE_TOKENS) {
        expiryByPhoneToken.clear();
      }
      expiryByPhoneToken.set(token, expiry);
    }
    return expiry;
  }

  return {
    /** The expiry is rounded up to the UTC day, so that the token identifies no subscriber. */
    issuePhoneToken: (expiresAt: number) =>
      signToken({role: 'phone'}, Math.ceil(expiresAt / DAY_MS) * DAY_MS),

    issueDesktopToken: (desktopId: string, expiresAt: number) =>
      signToken({role: 'desktop', sub: desktopId}, expiresAt),

    getDesktopExpiry: (token: string, desktopId: string) =>
      getTokenExpiry(token, 'desktop', desktopId),

    async assertPhonePaid(token: string): Promise<void> {
      const expiry = expiryByPhoneToken.get(token) ?? (await verifyPhoneToken(token));
      if (expiry <= getNow()) {
        throw new BackendError('phoneUnpaid', 'The phone has no valid paid tier token');
      }
    },
  };
}
