import {
  isLinkMethod,
  LINK_METHODS,
  LinkError,
  MAX_CLOCK_SKEW_MS,
  sealedErrorCodeSchema,
  type LinkMethod,
  type LinkReply,
  type LinkRequest,
  type SealedErrorCode,
} from '@keychime/protocol';
import {getErrorMessage} from '../errors';
import {ResultNotFoundError} from '../search';
import type {DesktopState} from '../state/openState';
import type {Phone} from '../state/stateSchemas';
import type {MethodHandlers} from './createMethodHandlers';

/** `syncTemplates` is absent because repeating a merge changes nothing. */
const METHODS_WITH_SIDE_EFFECTS: LinkMethod[] = [
  'openSearchResult',
  'revealSearchResult',
  'runAction',
  'setWakeAddress',
  'removePairing',
];

/** `phonePublicKey` is the key that opened the request's envelope. */
export type RequestHandler = (request: LinkRequest, phonePublicKey: string) => Promise<LinkReply>;

type RequestHandlerOptions = {
  state: DesktopState;
  handlers: MethodHandlers;
  getNow(): number;
  logMessage(message: string): void;
};

export function createErrorReply(code: SealedErrorCode, message: string): LinkReply {
  return {error: {code, message}};
}

export function createRequestHandler(options: RequestHandlerOptions): RequestHandler {
  const {state, handlers, getNow, logMessage} = options;

  function createFailureReply(method: LinkMethod, error: unknown): LinkReply {
    if (error instanceof LinkError) {
      return createErrorReply(sealedErrorCodeSchema.parse(error.code), error.message);
    }
    if (error instanceof ResultNotFoundError) {
      return createErrorReply('notFound', `The id in ${method} does not resolve`);
    }
    logMessage(`${method} failed: ${getErrorMessage(error)}`);
    return createErrorReply('internalError', `${method} failed`);
  }

  async function runMethod<Method extends LinkMethod>(
    method: Method,
    rawParams: unknown,
    phone: Phone,
  ): Promise<LinkReply> {
    const params = LINK_METHODS[method].params.safeParse(rawParams);
    if (!params.success) {
      const issuePath = params.error.issues[0]?.path.join('.');
      return createErrorReply('invalidRequest', `Invalid params of ${method} at "${issuePath}"`);
    }
    try {
      return {result: await handlers[method](params.data, phone)};
    } catch (error) {
      return createFailureReply(method, error);
    }
  }

  return async ({id, sentAt, method, params}, phonePublicKey) => {
    const phone = state.phones.getPairedPhone(phonePublicKey);
    if (!phone) {
      return createErrorReply('unpaired', 'This phone is no longer paired');
    }
    const desktopTime = getNow();
    if (Math.abs(desktopTime - sentAt) > MAX_CLOCK_SKEW_MS) {
      return {error: {code: 'clockSkew', message: `sentAt ${sentAt} is out of range`, desktopTime}};
    }
    if (!isLinkMethod(method)) {
      return createErrorReply('unknownMethod', `Unknown method "${method}"`);
    }
    state.phones.updateLastSeen(phone);
    if (!METHODS_WITH_SIDE_EFFECTS.includes(method)) {
      return runMethod(method, params, phone);
    }
    return state.requestLog
      .runOnce(`${phonePublicKey}:${id}`, () => runMethod(method, params, phone))
      .catch(error => createFailureReply(method, error));
  };
}
