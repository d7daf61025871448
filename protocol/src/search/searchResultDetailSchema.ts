import {z} from 'zod';

const textShape = {
  /** Plain text, never HTML. */
  text: z.string(),
  /** True if `text` was shortened to fit an envelope. */
  isTruncated: z.boolean(),
};

/** `date` is in epoch milliseconds. */
const datedShape = {title: z.string(), date: z.int()};

const mailDetailSchema = z.object({
  kind: z.literal('mail'),
  ...datedShape,
  ...textShape,
  from: z.string(),
  to: z.array(z.string()),
  attachmentNames: z.array(z.string()),
});

/** `title` is the name of the chat. */
const messageDetailSchema = z.object({
  kind: z.literal('message'),
  ...datedShape,
  ...textShape,
  sender: z.string(),
});

const noteDetailSchema = z.object({kind: z.literal('note'), ...datedShape, ...textShape});

/** `title` is the file name. */
const fileDetailSchema = z.object({
  kind: z.literal('file'),
  ...datedShape,
  /** For display, starting at the source directory's name: `Documents/Travel`. */
  directory: z.string(),
  /** The argument of `getFileChunk`. */
  fileId: z.string(),
  /** In bytes. */
  size: z.int().nonnegative(),
  mimeType: z.string(),
});

/** `label` is a lower-case vCard type such as `cell`, `home` or `work`, or is empty. */
const contactFieldSchema = z.object({label: z.string(), value: z.string()});

/** `title` is the display name. An absent string property is empty. */
const contactDetailSchema = z.object({
  kind: z.literal('contact'),
  title: z.string(),
  organization: z.string(),
  jobTitle: z.string(),
  phones: z.array(contactFieldSchema),
  emails: z.array(contactFieldSchema),
  addresses: z.array(contactFieldSchema),
  note: z.string(),
});

export const searchResultDetailSchema = z.discriminatedUnion('kind', [
  mailDetailSchema,
  messageDetailSchema,
  noteDetailSchema,
  fileDetailSchema,
  contactDetailSchema,
]);
export type SearchResultDetail = z.infer<typeof searchResultDetailSchema>;
