import {homedir, hostname} from 'node:os';
import path from 'node:path';
import {
  backendUrlSchema,
  deviceNameSchema,
  formatDesktopAddress,
  isLocalAddress,
  MAX_DEVICE_NAME_LENGTH,
} from '@keychime/protocol';
import {z} from 'zod';
import {sourcesSchema} from '../search';
import {ALL_INTERFACES} from '../system/getListenAddresses';

export const DEFAULT_PORT = 24_463;
export const BUILT_IN_ACTION_NAMES = {clipboard: 'Copy to clipboard', note: 'Append to a note'};

const filePathSchema = z
  .string()
  .transform(filePath => filePath.replace(/^~(?=[\\/])/, homedir))
  .refine(path.isAbsolute, 'Use an absolute path, or one that starts with ~/');

const actionNameSchema = z.string().trim().min(1).max(60);

const actionSchema = z.union(
  [
    z.strictObject({name: actionNameSchema, command: z.tuple([z.string().min(1)], z.string())}),
    z.strictObject({name: actionNameSchema, notePath: filePathSchema}),
  ],
  'An action has a name and either "command: [program, argument, ...]" or a notePath',
);

const actionsSchema = z.array(actionSchema).refine(actions => {
  const names = [...Object.values(BUILT_IN_ACTION_NAMES), ...actions.map(action => action.name)];
  return new Set(names).size === names.length;
}, 'Two actions have the same name, or one has the name of a built-in action');

const networkSchema = z.strictObject({
  host: z
    .string()
    .refine(
      host => host === ALL_INTERFACES || isLocalAddress(formatDesktopAddress(host, DEFAULT_PORT)),
      `Use ${ALL_INTERFACES} or this computer's IP address on the local network`,
    )
    .default(ALL_INTERFACES),
  port: z.int().min(0).max(65_535).default(DEFAULT_PORT),
  advertise: z.boolean().default(true),
});

function getDefaultName(): string {
  return hostname().split('.')[0]?.slice(0, MAX_DEVICE_NAME_LENGTH) || 'Desktop';
}

export const configSchema = z.strictObject({
  version: z.literal(1, 'This version of Keychime reads only "version: 1"').default(1),
  name: deviceNameSchema.default(getDefaultName),
  sources: sourcesSchema.prefault({}),
  notePath: filePathSchema.optional(),
  actions: actionsSchema.default([]),
  network: networkSchema.prefault({}),
  backendUrl: backendUrlSchema.optional(),
});

export type Config = z.infer<typeof configSchema>;

/** Returns the file of the built-in note action. */
export function getNotePath({notePath, sources}: Config): string {
  return notePath ?? path.join(sources.notes[0] ?? homedir(), 'Keychime.md');
}
