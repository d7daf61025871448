import {z} from 'zod';

// Issuers misuse optional keys and wallets tolerate it, so an invalid one is treated as absent.
const textSchema = z.union([z.string().trim(), z.number().transform(String)]).catch('');

const fieldSchema = z.object({
  key: textSchema,
  label: textSchema,
  value: textSchema,
  dateStyle: textSchema,
  timeStyle: textSchema,
});
export type PassField = z.infer<typeof fieldSchema>;

const fieldsSchema = z.array(fieldSchema).catch([]);

const styleSchema = z.object({
  transitType: textSchema,
  headerFields: fieldsSchema,
  primaryFields: fieldsSchema,
  secondaryFields: fieldsSchema,
  auxiliaryFields: fieldsSchema,
});

const semanticsSchema = z.object({
  eventName: textSchema,
  eventStartDate: textSchema,
  eventStartDateInfo: z.object({date: textSchema}).catch({date: ''}),
  currentDepartureDate: textSchema,
  originalDepartureDate: textSchema,
  seats: z
    .array(z.object({seatSection: textSchema, seatRow: textSchema, seatNumber: textSchema}))
    .catch([]),
});

/** The part of Apple Wallet's `pass.json` that a summary uses. */
export const passJsonSchema = z.object({
  passTypeIdentifier: textSchema,
  serialNumber: textSchema,
  organizationName: textSchema,
  description: textSchema,
  relevantDate: textSchema,
  relevantDates: z.array(z.object({date: textSchema, startDate: textSchema})).catch([]),
  semantics: semanticsSchema.catch(semanticsSchema.parse({})),
  boardingPass: styleSchema.nullish(),
  eventTicket: styleSchema.nullish(),
  coupon: styleSchema.nullish(),
  storeCard: styleSchema.nullish(),
  generic: styleSchema.nullish(),
});
export type PassJson = z.infer<typeof passJsonSchema>;
