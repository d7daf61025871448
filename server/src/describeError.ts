import {BackendError} from '@keychime/protocol';
import {z} from 'zod';

const errorFieldsSchema = z.object({
  name: z.string(),
  code: z.coerce.string().optional(),
  cause: z.unknown().optional(),
});

/** Describes `error` for the log. Omits a library's message, which can quote a client's data. */
export function describeError(error: unknown): string {
  if (error instanceof BackendError) {
    return error.message;
  }
  const {data: fields} = errorFieldsSchema.safeParse(error);
  if (!fields) {
    return 'unknown error';
  }
  const cause = fields.cause === undefined ? undefined : `(${describeError(fields.cause)})`;
  return [fields.name, fields.code, cause].filter(Boolean).join(' ');
}
