import {billingPeriodSchema, desktopIdSchema} from '@keychime/protocol';
import {z} from 'zod';
import {parseLicenceSecret} from '../config/parseConfig';
import {DAY_MS} from '../durations';
import {issueLicenceKey} from '../entitlements/licenceKeys';

const DAY_COUNT_BY_PERIOD = {month: 31, year: 366};

const optionsSchema = z.object({
  period: billingPeriodSchema,
  lastDay: z.iso.date('Expected a date as YYYY-MM-DD').optional(),
  desktopId: desktopIdSchema.toLowerCase(),
});

/** Prints a licence key on standard output, and its expiry on standard error. */
export async function runLicenceCommand(options: unknown): Promise<void> {
  const result = optionsSchema.safeParse(options);
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  const {period, lastDay, desktopId} = result.data;
  const expiresAt = lastDay
    ? Date.parse(lastDay) + DAY_MS
    : Date.now() + DAY_COUNT_BY_PERIOD[period] * DAY_MS;
  if (expiresAt <= Date.now()) {
    throw new Error(`--last-day ${lastDay} is in the past`);
  }
  const licenceSecret = parseLicenceSecret(process.env);
  console.log(await issueLicenceKey(licenceSecret, {period, expiresAt, desktopId}));
  console.error(`Expires at ${new Date(expiresAt).toISOString()}`);
}
