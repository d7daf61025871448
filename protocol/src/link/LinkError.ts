import {z} from 'zod';

/** Errors that arrive in a sealed reply. Only these may change pairing state. */
export const sealedErrorCodeSchema = z.enum([
  'unpaired',
  'clockSkew',
  'invalidRequest',
  'unknownMethod',
  'notFound',
  'fileTooLarge',
  'openFailed',
  'unknownAction',
  'actionFailed',
  'outcomeUnknown',
  'internalError',
]);

export type SealedErrorCode = z.infer<typeof sealedErrorCodeSchema>;

/**
 * Errors that the phone detects. After each of them the request may have run.
 * - `unreachable`: no reply arrived in time.
 * - `rejected`: something answered with an HTTP error, such as a desktop without a matching key.
 * - `invalidReply`: the reply did not decrypt or did not match its schema.
 * - `fileChanged`: a file's size changed during its download.
 * - `aborted`: the caller's signal ended a download.
 */
type LocalErrorCode = 'unreachable' | 'rejected' | 'invalidReply' | 'fileChanged' | 'aborted';

export type LinkErrorCode = SealedErrorCode | LocalErrorCode;

export class LinkError extends Error {
  readonly code: LinkErrorCode;

  constructor(code: LinkErrorCode, message: string, options?: {cause: unknown}) {
    super(message, options);
    this.name = 'LinkError';
    this.code = code;
  }
}
