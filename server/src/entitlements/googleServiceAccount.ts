import {createPrivateKey} from 'node:crypto';
import {SignJWT} from 'jose';
import {z} from 'zod';
import {HOUR_MS} from '../durations';
import {fetchUpstream} from '../http/fetchUpstream';

/** The fields that are used of a Google Cloud service account's JSON key file. */
export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform(pem => createPrivateKey(pem)),
  token_uri: z.url(),
});

export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const tokenResponseSchema = z.object({access_token: z.string()});

/** Exchanges a signed assertion for an access token that lasts one hour (RFC 7523). */
export async function fetchAccessToken(account: ServiceAccount, now: number): Promise<string> {
  const assertion = await new SignJWT({scope: 'https://www.googleapis.com/auth/androidpublisher'})
    .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt(new Date(now))
    .setExpirationTime(new Date(now + HOUR_MS))
    .sign(account.private_key);
  const response = await fetchUpstream('Google OAuth', account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  return response.parseBody(tokenResponseSchema).access_token;
}
