import {z} from 'zod';

export const MAX_RECENT_PASSES = 10;

export const passSummarySchema = z.object({
  /** Derived from the type identifier and serial number, or from `contentHash` without them. */
  id: z.string().min(1),
  /** Hexadecimal SHA-256 of the pass file. An update has the same `id` and another hash. */
  contentHash: z.string().min(1),
  kind: z.enum(['boardingPass', 'eventTicket', 'coupon', 'storeCard', 'generic']),
  /** Null unless `kind` is `boardingPass`. */
  transitType: z.enum(['air', 'train', 'bus', 'boat', 'generic']).nullable(),
  /** "Bristol to Lisbon" for a route, the event's name for a ticket, otherwise the description. */
  title: z.string().min(1),
  organizationName: z.string(),
  /** The short forms printed on a boarding pass, such as `BRS` and `LIS`. */
  route: z.object({origin: z.string(), destination: z.string()}).nullable(),
  /** When the pass is needed (boarding, departure or event start), in epoch milliseconds. */
  relevantAt: z.int().nullable(),
  /** The most useful display fields, such as gate and seat. */
  fields: z.array(z.object({label: z.string(), value: z.string()})).max(3),
  /** When the desktop found this version of the pass, in epoch milliseconds. */
  receivedAt: z.int(),
  /** The argument of `getFileChunk`. It identifies this version of the pass. */
  fileId: z.string().min(1),
  /** In bytes. */
  size: z.int().positive(),
});
export type PassSummary = z.infer<typeof passSummarySchema>;
