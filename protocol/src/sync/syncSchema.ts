import {z} from 'zod';
import {templateSchema} from '../template';

/** Maximum number of manifest entries or requested ids in one message. */
export const MAX_SYNC_PAGE_ENTRIES = 2000;
/** Maximum JSON size of the records in one message. A larger single record does not sync. */
export const MAX_SYNC_PAGE_BYTES = 512 * 1024;

const templateIdsSchema = z.array(templateSchema.shape.id).max(MAX_SYNC_PAGE_ENTRIES);

const templatePageSchema = z
  .array(templateSchema)
  .refine(
    templates => new Set(templates.map(template => template.id)).size === templates.length,
    'Template ids must be distinct',
  );

const manifestEntrySchema = templateSchema
  .pick({id: true, updatedAt: true, favoriteUpdatedAt: true})
  .extend({hash: z.string()});

export const syncParamsSchema = z.discriminatedUnion('step', [
  z.object({step: z.literal('compare'), digest: z.string(), afterId: z.string().optional()}),
  z.object({
    step: z.literal('exchange'),
    templates: templatePageSchema,
    requestedIds: templateIdsSchema,
  }),
]);

export const syncResultSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('equal')}),
  z.object({
    type: z.literal('manifest'),
    entries: z.array(manifestEntrySchema),
    /** The `afterId` of the next page; absent on the last page. */
    nextAfterId: z.string().optional(),
  }),
  z.object({
    type: z.literal('records'),
    templates: templatePageSchema,
    /** Requested ids whose records did not fit in this page. */
    remainingIds: templateIdsSchema,
  }),
]);

export type ManifestEntry = z.infer<typeof manifestEntrySchema>;
export type SyncParams = z.infer<typeof syncParamsSchema>;
export type SyncResult = z.infer<typeof syncResultSchema>;
