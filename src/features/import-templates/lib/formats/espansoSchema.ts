import {z} from 'zod';
import type {Snippet} from '../conversion/convertSnippets';

/** YAML reads a key without a value as an empty string. */
function allowEmpty<Schema extends z.ZodType>(schema: Schema) {
  return z.union([schema, z.literal('').transform(() => undefined)]).optional();
}

const textSchema = z.string().optional();

/** Of a labelled value only `id` is inserted. */
const valuesSchema = z
  .union([
    z.array(z.union([z.string(), z.object({id: z.string()}).transform(({id}) => id)])),
    z.string().transform(lines =>
      lines
        .split('\n')
        .map(line => line.trim())
        .filter(Boolean),
    ),
  ])
  .optional();

const fieldSchema = z.object({multiline: textSchema, default: textSchema, values: valuesSchema});
const fieldsSchema = allowEmpty(z.record(z.string(), allowEmpty(fieldSchema)));

const variableSchema = z.object({
  name: z.string(),
  type: z.string(),
  inject_vars: textSchema,
  params: allowEmpty(
    z.object({
      echo: textSchema,
      format: textSchema,
      offset: textSchema,
      locale: textSchema,
      tz: textSchema,
      trigger: textSchema,
      values: valuesSchema,
      choices: valuesSchema,
      fields: fieldsSchema,
    }),
  ),
});

export const matchSchema = z.object({
  label: textSchema,
  trigger: textSchema,
  triggers: allowEmpty(z.array(z.string())),
  regex: textSchema,
  replace: textSchema,
  form: textSchema,
  form_fields: fieldsSchema,
  vars: allowEmpty(z.array(variableSchema)),
  image_path: textSchema,
  html: textSchema,
  markdown: textSchema,
});

export const documentSchema = z.object({
  matches: allowEmpty(z.array(z.unknown())),
  // A reference to a malformed variable becomes a manual blank.
  global_vars: allowEmpty(z.array(variableSchema.catch({name: '', type: ''}))),
  imports: allowEmpty(z.array(z.string())),
});

export type EspansoField = z.infer<typeof fieldSchema>;
export type EspansoVariable = z.infer<typeof variableSchema>;
export type EspansoMatch = z.infer<typeof matchSchema>;
export type EspansoSnippet = Snippet & {match: EspansoMatch};
