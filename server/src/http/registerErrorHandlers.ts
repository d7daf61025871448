import {BackendError, type BackendErrorCode} from '@keychime/protocol';
import type {FastifyError, FastifyInstance} from 'fastify';
import {z} from 'zod';
import {describeError} from '../describeError';

const STATUS_BY_CODE: Record<BackendErrorCode, number> = {
  invalidRequest: 400,
  unauthorized: 401,
  phoneUnpaid: 402,
  desktopUnpaid: 402,
  notFound: 404,
  unknownPlace: 404,
  unknownCurrency: 404,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  invalidReceipt: 422,
  invalidLicence: 422,
  rateLimited: 429,
  internalError: 500,
  envelopeRejected: 502,
  upstreamFailure: 502,
  unreachable: 502,
  desktopNotConnected: 503,
  notConfigured: 503,
  overloaded: 503,
  timeout: 504,
};

/** The statuses with which Fastify and its plugins refuse a request. */
const CODE_BY_FRAMEWORK_STATUS: Record<number, BackendErrorCode> = {
  400: 'invalidRequest',
  413: 'payloadTooLarge',
  415: 'unsupportedMediaType',
  429: 'rateLimited',
};

function toBackendError(error: FastifyError): BackendError {
  const frameworkCode = CODE_BY_FRAMEWORK_STATUS[error.statusCode ?? 500];
  if (frameworkCode) {
    return new BackendError(frameworkCode, error.message);
  }
  if (error instanceof z.ZodError) {
    return new BackendError('invalidRequest', z.prettifyError(error));
  }
  return error instanceof BackendError
    ? error
    : new BackendError('internalError', 'Internal server error');
}

/** Makes every failure a `{code, message}` body, and logs those that need the operator. */
export function registerErrorHandlers(app: FastifyInstance, writeLog: (message: string) => void) {
  app.setNotFoundHandler(() => {
    throw new BackendError('notFound', 'No route matches the method and path');
  });

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const {code, message} = toBackendError(error);
    if (code === 'internalError' || code === 'upstreamFailure') {
      // routeOptions.url is the route pattern, without the identifiers of the request's path.
      writeLog(`${request.method} ${request.routeOptions.url} failed: ${describeError(error)}`);
    }
    reply.code(STATUS_BY_CODE[code]).send({code, message});
  });
}
