import {passSummarySchema} from '@keychime/protocol';
import {z} from 'zod';
import {sourceSchema} from '../sources';

/** The only message from the daemon to the indexer process. */
export const indexerOptionsSchema = z.object({
  dataDirectory: z.string(),
  sources: z.array(sourceSchema),
});
export type IndexerOptions = z.infer<typeof indexerOptionsSchema>;

/** The counts cover the new and changed files since the indexer was last idle. */
const progressSchema = z.object({
  isIndexing: z.boolean(),
  processedFileCount: z.number(),
  totalFileCount: z.number(),
});
export type IndexProgress = z.infer<typeof progressSchema>;

const skippedFileSchema = z.object({path: z.string(), reason: z.string()});
export type SkippedFile = z.infer<typeof skippedFileSchema>;

export const indexerEventSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('progress'), progress: progressSchema}),
  z.object({type: z.literal('fileSkipped'), file: skippedFileSchema}),
  z.object({type: z.literal('newPass'), pass: passSummarySchema}),
]);
export type IndexerEvent = z.infer<typeof indexerEventSchema>;
