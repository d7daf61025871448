import {desktopStatusSchema, templateDraftSchema, templateSchema} from '@keychime/protocol';
import {z} from 'zod';
import {pairingOfferSchema} from '../state/stateSchemas';

const emptySchema = z.object({});
const offerReferenceSchema = z.object({secret: z.string()});
const templateReferenceSchema = z.object({templateId: z.string()});

const backendStatusSchema = z.object({
  isConnected: z.boolean(),
  licence: z.union([
    z.object({state: z.enum(['none', 'unverified', 'invalid', 'expired'])}),
    z.object({state: z.literal('active'), expiresAt: z.int()}),
  ]),
});

const daemonStatusSchema = desktopStatusSchema.extend({
  desktopId: z.string(),
  itemCount: z.int(),
  skippedFiles: z.array(z.object({path: z.string(), reason: z.string()})),
  phoneCount: z.int(),
  templateCount: z.int(),
  /** Null without a `backendUrl`. */
  backend: backendStatusSchema.nullable(),
});

const phoneSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  pairedAt: z.int(),
  lastSeenAt: z.int(),
});

const commandSchemas = {
  getStatus: {params: emptySchema, result: daemonStatusSchema},
  createPairingOffer: {
    params: emptySchema,
    result: offerReferenceSchema.extend({link: z.string()}),
  },
  getPairingOffer: {params: offerReferenceSchema, result: pairingOfferSchema},
  approvePairingOffer: {params: offerReferenceSchema, result: z.void()},
  closePairingOffer: {params: offerReferenceSchema, result: z.void()},
  listPhones: {params: emptySchema, result: z.array(phoneSummarySchema)},
  removePhone: {params: z.object({phoneId: z.string()}), result: z.void()},
  listTemplates: {params: emptySchema, result: z.array(templateSchema)},
  listTemplateVersions: {params: templateReferenceSchema, result: z.array(templateSchema)},
  restoreTemplateVersion: {params: z.object({version: templateSchema}), result: z.void()},
  saveTemplate: {
    params: z.object({draft: templateDraftSchema, templateId: z.string().optional()}),
    result: templateSchema,
  },
  importTemplates: {
    params: z.object({entries: z.array(z.union([templateSchema, templateDraftSchema]))}),
    result: z.array(
      z.object({title: z.string(), isImported: z.boolean(), notes: z.array(z.string())}),
    ),
  },
  deleteTemplate: {params: templateReferenceSchema, result: z.void()},
  activateLicence: {params: z.object({licenceKey: z.string()}), result: backendStatusSchema},
};

type CommandSchemas = typeof commandSchemas;

export type ControlCommand = keyof CommandSchemas;
export type ControlParams = {[Name in ControlCommand]: z.infer<CommandSchemas[Name]['params']>};
export type ControlResults = {[Name in ControlCommand]: z.infer<CommandSchemas[Name]['result']>};

/** The daemon's control commands. The command line calls them through the control server. */
export type DaemonControl = {
  [Name in ControlCommand]: (params: ControlParams[Name]) => Promise<ControlResults[Name]>;
};

export const CONTROL_COMMANDS: {
  [Name in ControlCommand]: {
    params: z.ZodType<ControlParams[Name]>;
    result: z.ZodType<ControlResults[Name]>;
  };
} = commandSchemas;

export function isControlCommand(name: string): name is ControlCommand {
  return Object.hasOwn(CONTROL_COMMANDS, name);
}
