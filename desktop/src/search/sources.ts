import {homedir} from 'node:os';
import path from 'node:path';
import {SEARCH_KINDS, searchKindSchema, type SearchKind} from '@keychime/protocol';
import {z} from 'zod';

const directorySchema = z
  .string()
  .transform(directory => directory.replace(/^~(?=$|[/\\])/, () => homedir()))
  .refine(path.isAbsolute, 'Expected an absolute path or a path that starts with ~/')
  .transform(directory => path.resolve(directory));

const directoriesSchema = z.array(directorySchema).default([]);

/** The `sources` section of the configuration file: the directories to index, by content. */
export const sourcesSchema = z.strictObject({
  mail: directoriesSchema,
  messages: directoriesSchema,
  notes: directoriesSchema,
  files: directoriesSchema,
  contacts: directoriesSchema,
});
export type Sources = z.infer<typeof sourcesSchema>;

export const sourceSchema = z.object({kind: searchKindSchema, directory: z.string()});
export type Source = z.infer<typeof sourceSchema>;

const SECTION_NAMES: Record<SearchKind, keyof Sources> = {
  mail: 'mail',
  message: 'messages',
  note: 'notes',
  file: 'files',
  contact: 'contacts',
};

export function listSources(sources: Sources): Source[] {
  return SEARCH_KINDS.flatMap(kind =>
    [...new Set(sources[SECTION_NAMES[kind]])].map(directory => ({kind, directory})),
  );
}
