import {z} from 'zod';
import {desktopIdSchema} from './identifiers';

/** Epoch milliseconds. */
const instantSchema = z.int().nonnegative();

export const wakeRegistrationSchema = z.object({
  mode: z.enum(['background', 'instant']),
  /** Present on iOS only. Apple does not fix its length. */
  apnsDeviceToken: z
    .string()
    .regex(/^([0-9a-f]{2}){16,256}$/, 'Expected 16 to 256 bytes in lower-case hex')
    .optional(),
});

export const billingPeriodSchema = z.enum(['month', 'year']);

const storeTokenSchema = z.string().min(1).max(16_384);

export const storeReceiptSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  /** The StoreKit 2 transaction JWS, or the Play Billing purchase token. */
  token: storeTokenSchema,
  /** The StoreKit 2 renewal info JWS, which holds the end of a billing grace period. */
  renewalInfo: storeTokenSchema.optional(),
});

const licenceProofSchema = z.object({
  licenceKey: z.string().trim().min(1).max(2048),
  desktopId: desktopIdSchema,
});

export const entitlementRequestSchema = z.union([storeReceiptSchema, licenceProofSchema]);

export const verifiedEntitlementSchema = z.discriminatedUnion('tier', [
  z.object({tier: z.literal('free'), period: z.null(), expiresAt: z.null(), token: z.null()}),
  z.object({
    tier: z.literal('paid'),
    period: billingPeriodSchema,
    expiresAt: instantSchema,
    /** The bearer token of relay requests. */
    token: z.string(),
  }),
]);

/** `place` is a place name or `latitude,longitude`. */
export const weatherQuerySchema = z.object({place: z.string().trim().min(1).max(200)});

const weatherValueSchema = z.object({
  temperatureCelsius: z.number(),
  /** WMO weather interpretation code. */
  weatherCode: z.int(),
});

export const weatherResponseSchema = z.object({
  value: weatherValueSchema,
  fetchedAt: instantSchema,
});

const currencyCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Expected a three-letter currency code');

export const exchangeRateQuerySchema = z.object({from: currencyCodeSchema, to: currencyCodeSchema});

export const exchangeRateResponseSchema = z.object({
  /** Units of `to` for one unit of `from`. */
  value: z.number().positive(),
  fetchedAt: instantSchema,
});

export type WakeRegistration = z.infer<typeof wakeRegistrationSchema>;
export type BillingPeriod = z.infer<typeof billingPeriodSchema>;
export type StoreReceipt = z.infer<typeof storeReceiptSchema>;
export type LicenceProof = z.infer<typeof licenceProofSchema>;
export type VerifiedEntitlement = z.infer<typeof verifiedEntitlementSchema>;
export type WeatherValue = z.infer<typeof weatherValueSchema>;
export type WeatherResponse = z.infer<typeof weatherResponseSchema>;
export type ExchangeRateResponse = z.infer<typeof exchangeRateResponseSchema>;
