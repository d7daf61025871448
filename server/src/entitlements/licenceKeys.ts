import {createSecretKey, randomUUID} from 'node:crypto';
import {BackendError, billingPeriodSchema, desktopIdSchema} from '@keychime/protocol';
import {jwtVerify, SignJWT} from 'jose';
import {z} from 'zod';
import type {LicenceVerifier} from '../dependencies';

/** Separates licence keys from relay tokens, and versions their claims. */
const AUDIENCE = 'keychime-licence-v1';

// The expiry is not the `exp` claim: an expired key is genuine, and gives the free tier.
const licenceSchema = z.object({
  period: billingPeriodSchema,
  expiresAt: z.int(),
  desktopId: desktopIdSchema.optional(),
});

export type Licence = z.infer<typeof licenceSchema>;

export function issueLicenceKey(licenceSecret: string, licence: Licence): Promise<string> {
  return new SignJWT(licence)
    .setProtectedHeader({alg: 'HS256'})
    .setAudience(AUDIENCE)
    .setJti(randomUUID())
    .sign(createSecretKey(licenceSecret, 'utf8'));
}

export function createLicenceVerifier(licenceSecret: string): LicenceVerifier {
  const key = createSecretKey(licenceSecret, 'utf8');

  return {
    async verifyLicence(licenceKey, desktopId) {
      const licence = await jwtVerify(licenceKey, key, {algorithms: ['HS256'], audience: AUDIENCE})
        .then(({payload}) => licenceSchema.parse(payload))
        .catch(() => {
          throw new BackendError('invalidLicence', 'The licence key is not valid on this server');
        });
      if (licence.desktopId !== undefined && licence.desktopId !== desktopId) {
        throw new BackendError('invalidLicence', 'The licence key belongs to another desktop');
      }
      return {period: licence.period, expiresAt: licence.expiresAt};
    },
  };
}
