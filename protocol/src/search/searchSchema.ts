import {z} from 'zod';

export const SEARCH_KINDS = ['mail', 'message', 'note', 'file', 'contact'] as const;
export const SEARCH_PAGE_SIZE = 20;
export const MAX_SEARCH_QUERY_LENGTH = 200;

export const searchKindSchema = z.enum(SEARCH_KINDS);
export type SearchKind = z.infer<typeof searchKindSchema>;

/** Opaque to the phone. The desktop resolves it; it is never a path. */
export const searchResultIdSchema = z.string().min(1).max(100);

export const searchQuerySchema = z.object({
  /** Plain text without operators. */
  query: z.string().max(MAX_SEARCH_QUERY_LENGTH),
  /** Omitted to search all kinds. */
  kind: searchKindSchema.optional(),
  /** The previous page's `nextCursor`. */
  cursor: z.string().max(100).optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

/** UTF-16 code unit offsets; `end` is exclusive. Ranges are sorted and do not overlap. */
const highlightRangeSchema = z.object({start: z.int().nonnegative(), end: z.int().positive()});
export type HighlightRange = z.infer<typeof highlightRangeSchema>;

const searchResultSchema = z.object({
  id: searchResultIdSchema,
  kind: searchKindSchema,
  title: z.string(),
  titleHighlights: z.array(highlightRangeSchema),
  snippet: z.string(),
  snippetHighlights: z.array(highlightRangeSchema),
  /** Epoch milliseconds; null for a contact. */
  date: z.int().nullable(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchPageSchema = z.object({
  /** Newest first; results without a date are last. */
  results: z.array(searchResultSchema),
  /** Null on the last page. */
  nextCursor: z.string().nullable(),
});
export type SearchPage = z.infer<typeof searchPageSchema>;
