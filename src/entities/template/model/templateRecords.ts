import {templateSchema} from '@keychime/protocol';
import {z} from 'zod';
import {defineCollection} from '../../../shared/lib';

/** The last live version of a template. Only this phone keeps it; sync carries the tombstone. */
const deletedTemplateSchema = z.object({template: templateSchema, deletedAt: z.number()});

/** The versions of a template that another device's edit replaced, newest first. */
const templateHistorySchema = z.object({templateId: z.string(), versions: z.array(templateSchema)});

export type DeletedTemplate = z.infer<typeof deletedTemplateSchema>;
export type TemplateHistory = z.infer<typeof templateHistorySchema>;

export const templateCollection = defineCollection('template', templateSchema, ({id}) => id);
export const deletedCollection = defineCollection(
  'deletedTemplate',
  deletedTemplateSchema,
  ({template}) => template.id,
);
export const historyCollection = defineCollection(
  'templateHistory',
  templateHistorySchema,
  ({templateId}) => templateId,
);
