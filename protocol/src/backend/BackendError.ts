import {z} from 'zod';

const serverErrorCodeSchema = z.enum([
  'invalidRequest',
  'unauthorized',
  'phoneUnpaid',
  'desktopUnpaid',
  'notFound',
  'unknownPlace',
  'unknownCurrency',
  'payloadTooLarge',
  'unsupportedMediaType',
  'invalidReceipt',
  'invalidLicence',
  'rateLimited',
  'internalError',
  'envelopeRejected',
  'upstreamFailure',
  'desktopNotConnected',
  'notConfigured',
  'overloaded',
  'timeout',
]);

export const backendErrorBodySchema = z.object({code: serverErrorCodeSchema, message: z.string()});

export type ServerErrorCode = z.infer<typeof serverErrorCodeSchema>;

/** `unreachable`: the network failed, or something other than a backend answered. */
export type BackendErrorCode = ServerErrorCode | 'unreachable';

export class BackendError extends Error {
  readonly code: BackendErrorCode;

  constructor(code: BackendErrorCode, message: string) {
    super(message);
    this.name = 'BackendError';
    this.code = code;
  }
}
