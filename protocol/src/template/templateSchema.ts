import {z} from 'zod';

export const MAX_TITLE_LENGTH = 60;
export const MAX_BODY_LENGTH = 10_000;
export const MAX_DAY_OFFSET = 36_500;

export const BLANK_TYPES = [
  'text',
  'multiline',
  'date',
  'choice',
  'photo',
  'number',
  'weather',
  'currency',
] as const;
export const BLANK_SOURCES = ['none', 'shared', 'clipboard', 'userName', 'today'] as const;
export const SHARE_TYPES = ['text', 'link', 'image'] as const;

export const blankDraftSchema = z.object({
  key: z.string().min(1),
  label: z.string(),
  type: z.enum(BLANK_TYPES),
  source: z.enum(BLANK_SOURCES),
  required: z.boolean(),
  defaultValue: z.string().optional(),
  /** Choice blanks. */
  options: z.array(z.string()).optional(),
  /** `short`, `medium` (the default), `long`, `full` or a Unicode date pattern. */
  dateFormat: z.string().optional(),
  /** Days added to the date of the `today` source. */
  dayOffset: z.int().min(-MAX_DAY_OFFSET).max(MAX_DAY_OFFSET).optional(),
  /** Weather blanks. */
  location: z.string().optional(),
  temperatureUnit: z.enum(['celsius', 'fahrenheit']).optional(),
  /** Currency blanks. The codes are ISO 4217. */
  fromCurrency: z.string().optional(),
  toCurrency: z.string().optional(),
  amount: z.number().optional(),
});

/** The part of a template that a user writes. */
export const templateDraftSchema = z.object({
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  keyword: z.string().optional(),
  body: z.string().max(MAX_BODY_LENGTH),
  blanks: z.array(blankDraftSchema),
  shareTypes: z.array(z.enum(SHARE_TYPES)),
  isAction: z.boolean(),
  desktopAction: z.string().optional(),
});

const blankSchema = blankDraftSchema.extend({id: z.string().min(1), templateId: z.string().min(1)});

/** Timestamps are epoch milliseconds. */
export const templateSchema = templateDraftSchema.extend({
  id: z.string().min(1).max(64),
  blanks: z.array(blankSchema),
  isFavorite: z.boolean(),
  favOrder: z.int().nonnegative().optional(),
  /** Timestamp of `isFavorite` and `favOrder`, which merge independently of the content. */
  favoriteUpdatedAt: z.int().nonnegative(),
  updatedAt: z.int().nonnegative(),
  /** Number of content revisions. */
  syncVersion: z.int().nonnegative(),
  deleted: z.boolean(),
});

export type BlankType = (typeof BLANK_TYPES)[number];
export type BlankSource = (typeof BLANK_SOURCES)[number];
export type ShareType = (typeof SHARE_TYPES)[number];
export type BlankDraft = z.infer<typeof blankDraftSchema>;
export type Blank = z.infer<typeof blankSchema>;
export type TemplateDraft = z.infer<typeof templateDraftSchema>;
export type Template = z.infer<typeof templateSchema>;
