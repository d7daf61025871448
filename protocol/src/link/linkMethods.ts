import {isBytes} from '@noble/hashes/utils.js';
import {z} from 'zod';
import {wakeAddressSchema, wakeRegistrationSchema} from '../backend';
import {MAX_RECENT_PASSES, passSummarySchema} from '../pass';
import {
  searchKindSchema,
  searchPageSchema,
  searchQuerySchema,
  searchResultDetailSchema,
  searchResultIdSchema,
} from '../search';
import {syncParamsSchema, syncResultSchema} from '../sync';
import {desktopAddressesSchema} from './desktopAddress';
import {desktopVersionSchema, deviceNameSchema} from './linkFormat';

export const desktopStatusSchema = z.object({
  name: deviceNameSchema,
  version: desktopVersionSchema,
  /** Names that `runAction` accepts. They are also what the user sees. */
  actions: z.array(z.string()),
  sourceKinds: z.array(searchKindSchema),
  /** Null while the index is up to date. */
  indexing: z.object({processedFileCount: z.int(), totalFileCount: z.int()}).nullable(),
  addresses: desktopAddressesSchema,
  hasPaidTier: z.boolean(),
});

export const wakeTargetSchema = z.object({
  address: wakeAddressSchema,
  mode: wakeRegistrationSchema.shape.mode,
});

const emptySchema = z.object({});
const resultReferenceSchema = z.object({resultId: searchResultIdSchema});

const methodSchemas = {
  getStatus: {params: emptySchema, result: desktopStatusSchema},
  searchDesktop: {params: searchQuerySchema, result: searchPageSchema},
  getSearchResult: {params: resultReferenceSchema, result: searchResultDetailSchema},
  openSearchResult: {
    params: resultReferenceSchema,
    /** `isRevealed`: the file could be a program, so the desktop revealed it instead. */
    result: z.object({isRevealed: z.boolean().optional()}),
  },
  revealSearchResult: {params: resultReferenceSchema, result: emptySchema},
  runAction: {
    params: z.object({actionName: z.string().max(200), text: z.string()}),
    /** `isRunning`: the action's command outlasted the wait for its exit code. */
    result: z.object({isRunning: z.boolean()}),
  },
  syncTemplates: {params: syncParamsSchema, result: syncResultSchema},
  listPasses: {
    params: emptySchema,
    result: z.object({passes: z.array(passSummarySchema).max(MAX_RECENT_PASSES)}),
  },
  getFileChunk: {
    params: z.object({fileId: z.string().min(1).max(200), offset: z.int().nonnegative()}),
    /** `size` is that of the whole file. `bytes` travels as the plaintext's attachment. */
    result: z.object({size: z.int().nonnegative(), bytes: z.custom<Uint8Array>(isBytes)}),
  },
  setWakeAddress: {params: z.object({wake: wakeTargetSchema.nullable()}), result: emptySchema},
  removePairing: {params: emptySchema, result: emptySchema},
};

type MethodSchemas = typeof methodSchemas;

export type DesktopStatus = z.infer<typeof desktopStatusSchema>;
export type LinkMethod = keyof MethodSchemas;
export type LinkParams = {[Method in LinkMethod]: z.infer<MethodSchemas[Method]['params']>};
export type LinkResults = {[Method in LinkMethod]: z.infer<MethodSchemas[Method]['result']>};

export const LINK_METHODS: {
  [Method in LinkMethod]: {
    params: z.ZodType<LinkParams[Method]>;
    result: z.ZodType<LinkResults[Method]>;
  };
} = methodSchemas;

export function isLinkMethod(method: string): method is LinkMethod {
  return Object.keys(LINK_METHODS).includes(method);
}
