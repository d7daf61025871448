import {z} from 'zod';
import {createStoredSlice} from '../../../shared/lib';

/** Instants are epoch milliseconds. */
const pasteReadyResultSchema = z.object({
  templateId: z.string(),
  text: z.string(),
  createdAt: z.number(),
  expiresAt: z.number(),
});

export type PasteReadyResult = z.infer<typeof pasteReadyResultSchema>;

const slice = createStoredSlice({
  name: 'pasteReadyResult',
  storageName: 'deviceStorage',
  schema: pasteReadyResultSchema.nullable(),
  initialState: null,
});

export const {
  reducer: pasteReadyResultReducer,
  loadState: loadPasteReadyResult,
  updateState: updatePasteReadyResult,
} = slice;

export const selectPasteReadyResult = (state: RootState) => state.pasteReadyResult;
