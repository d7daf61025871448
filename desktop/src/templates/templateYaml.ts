import {
  BLANK_SOURCES,
  BLANK_TYPES,
  blankDraftSchema,
  SHARE_TYPES,
  templateDraftSchema,
  toTemplateDraft,
  type TemplateDraft,
} from '@keychime/protocol';
import YAML from 'yaml';
import {z} from 'zod';

const HEADER = `# Save and close this file to apply it. Each {{key}} in the body needs a blank:
#   keyword: ";hi"
#   body: |-
#     Hello {{name}}
#   blanks:
#     - key: name
# A blank may also have a label, required, defaultValue and options, and
#   type: ${BLANK_TYPES.join(', ')}
#   source: ${BLANK_SOURCES.join(', ')}
# shareTypes lists any of ${SHARE_TYPES.join(', ')}. desktopAction names an action to run.

`;

const NEW_TEMPLATE_YAML = 'title: ""\nkeyword: ""\nbody: |-\n  \nblanks: []\n';

const {shape: blankShape} = blankDraftSchema;

const blankYamlSchema = z
  .strictObject({
    ...blankShape,
    key: blankShape.key.normalize(),
    label: blankShape.label.optional(),
    type: blankShape.type.default('text'),
    source: blankShape.source.default('none'),
    required: blankShape.required.default(true),
  })
  .transform(blank => ({...blank, label: blank.label ?? blank.key}));

/** A draft in its YAML input form: only `title`, `body` and each blank's `key` are required. */
export const templateYamlSchema = z
  .strictObject({
    ...templateDraftSchema.omit({isAction: true}).shape,
    blanks: z.array(blankYamlSchema).default([]),
    shareTypes: templateDraftSchema.shape.shareTypes.default([]),
  })
  .transform((fields): TemplateDraft => ({
    ...fields,
    keyword: fields.keyword || undefined,
    isAction: Boolean(fields.desktopAction),
  }));

/** Without `template`, returns the skeleton of a new one. */
export function formatTemplateYaml(template?: TemplateDraft): string {
  if (!template) {
    return HEADER + NEW_TEMPLATE_YAML;
  }
  const {isAction, desktopAction, ...fields} = toTemplateDraft(template);
  const body = new YAML.Scalar(fields.body);
  // A block scalar can lose leading white space to its indentation.
  body.type = /^\s/.test(fields.body) ? 'QUOTE_DOUBLE' : 'BLOCK_LITERAL';
  // Other strings are quoted: in a plain scalar, a typed " #" would start a comment.
  const yaml = YAML.stringify(
    {...fields, body, desktopAction: isAction ? desktopAction : undefined},
    {
      lineWidth: 0,
      defaultStringType: 'QUOTE_DOUBLE',
      defaultKeyType: 'PLAIN',
      doubleQuotedAsJSON: true,
    },
  );
  return HEADER + yaml;
}
