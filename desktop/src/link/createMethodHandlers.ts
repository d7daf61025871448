import {
  answerSyncRequest,
  FILE_CHUNK_BYTES,
  LinkError,
  MAX_DOWNLOAD_BYTES,
  type DesktopStatus,
  type LinkMethod,
  type LinkParams,
  type LinkResults,
  type SealedErrorCode,
} from '@keychime/protocol';
import type {Action} from '../actions/createActions';
import {getErrorMessage} from '../errors';
import type {PassStore} from '../passes';
import type {SearchService} from '../search';
import type {DesktopState} from '../state/openState';
import type {Phone} from '../state/stateSchemas';
import {isDocumentPath} from '../system/isDocumentPath';
import type {SystemEffects} from '../system/SystemEffects';

export type MethodHandlers = {
  [Method in LinkMethod]: (
    params: LinkParams[Method],
    phone: Phone,
  ) => LinkResults[Method] | Promise<LinkResults[Method]>;
};

type HandlerDependencies = {
  state: DesktopState;
  search: SearchService;
  passes: PassStore;
  actions: Map<string, Action>;
  effects: SystemEffects;
  getStatus(): DesktopStatus;
  logMessage(message: string): void;
  onActionRun?(actionName: string, text: string): void;
};

export function createMethodHandlers(dependencies: HandlerDependencies): MethodHandlers {
  const {state, search, passes, actions, effects, getStatus, logMessage} = dependencies;

  function createFailureHandler(code: SealedErrorCode, operationName: string) {
    return (error: unknown): never => {
      const message = `${operationName} failed: ${getErrorMessage(error)}`;
      logMessage(message);
      throw new LinkError(code, message);
    };
  }

  async function revealSearchResult({resultId}: LinkParams['revealSearchResult']) {
    const filePath = await search.resolveRevealPath(resultId);
    await effects.revealPath(filePath).catch(createFailureHandler('openFailed', 'Reveal'));
    return {};
  }

  return {
    getStatus,

    searchDesktop: query => search.search(query),

    getSearchResult: ({resultId}) => search.getResultDetail(resultId),

    async openSearchResult({resultId}) {
      const filePath = await search.resolveOpenPath(resultId);
      if (!isDocumentPath(filePath)) {
        await revealSearchResult({resultId});
        return {isRevealed: true};
      }
      await effects.openPath(filePath).catch(createFailureHandler('openFailed', 'Open'));
      return {};
    },

    revealSearchResult,

    async runAction({actionName, text}) {
      const runAction = actions.get(actionName);
      if (!runAction) {
        throw new LinkError('unknownAction', `No action has the name "${actionName}"`);
      }
      const result = await runAction(text).catch(createFailureHandler('actionFailed', actionName));
      dependencies.onActionRun?.(actionName, text);
      return result;
    },

    syncTemplates: params => answerSyncRequest(state.templates, params),

    listPasses: () => ({passes: passes.listPasses()}),

    async getFileChunk({fileId, offset}) {
      const chunk =
        passes.readFileChunk(fileId, offset, FILE_CHUNK_BYTES) ??
        (await search.readFileChunk(fileId, offset, FILE_CHUNK_BYTES));
      if (chunk.size > MAX_DOWNLOAD_BYTES) {
        throw new LinkError('fileTooLarge', `size ${chunk.size} exceeds ${MAX_DOWNLOAD_BYTES}`);
      }
      return chunk;
    },

    setWakeAddress({wake}, phone) {
      state.phones.setWakeTarget(phone.publicKey, wake);
      return {};
    },

    removePairing(_params, phone) {
      state.phones.removePhone(phone.publicKey);
      logMessage(`${phone.name} has unpaired.`);
      return {};
    },
  };
}
