import {
  answerSyncRequest,
  decodePlaintext,
  encodePlaintext,
  generateBackendSecret,
  generateKeyPair,
  LINK_METHODS,
  linkRequestSchema,
  openRequest,
  pairingRequestSchema,
  type DesktopStatus,
  type LinkParams,
  type LinkRequest,
  type PairingLink,
  type PassSummary,
  type SealedErrorCode,
} from '@keychime/protocol';
import {createId} from '../../src/shared/lib';
import {createMemoryLibrary} from '../createMemoryLibrary';

type DesktopState = {
  version: string;
  hasPaidTier: boolean;
  isRunning: boolean;
  isPhoneRemoved: boolean;
  isSearchFailing: boolean;
  /** Oldest first. The content of each file is its `fileId`. */
  passes: PassSummary[];
  /** `lostReply` fails the connection instead of sealing an error. */
  failuresByFileId: Record<string, SealedErrorCode | 'lostReply'>;
  wake: LinkParams['setWakeAddress']['wake'];
  calledMethods: string[];
};

export type PassDesktop = Awaited<ReturnType<typeof createPassDesktop>>;

/** Returns an in-process protocol peer whose version, passes and failures a test can set. */
export async function createPassDesktop(port: number) {
  const keyPair = await generateKeyPair();
  const library = createMemoryLibrary();
  const link: PairingLink = {
    desktopId: createId(),
    desktopName: 'Studio PC',
    desktopPublicKey: keyPair.publicKey,
    addresses: [`127.0.0.1:${port}`],
    secret: generateBackendSecret(),
  };
  const state: DesktopState = {
    version: '1.0.0',
    hasPaidTier: false,
    isRunning: true,
    isPhoneRemoved: false,
    isSearchFailing: false,
    passes: [],
    failuresByFileId: {},
    wake: null,
    calledMethods: [],
  };
  let phonePublicKey = '';

  const encodeError = (code: SealedErrorCode) => encodePlaintext({error: {code, message: code}});

  function getStatus(): DesktopStatus {
    const {version, hasPaidTier} = state;
    return {
      name: link.desktopName,
      addresses: link.addresses,
      version,
      hasPaidTier,
      actions: [],
      sourceKinds: ['mail'],
      indexing: null,
    };
  }

  function answerFileRequest(fileId: string) {
    const failure = state.failuresByFileId[fileId];
    if (failure === 'lostReply') {
      throw new TypeError('Network request failed');
    }
    const bytes = new TextEncoder().encode(fileId);
    return failure ? encodeError(failure) : encodePlaintext({result: {size: bytes.length}}, bytes);
  }

  async function answerCall({method, params}: LinkRequest): Promise<Uint8Array> {
    state.calledMethods.push(method);
    switch (method) {
      case 'getStatus':
        return encodePlaintext({result: getStatus()});
      case 'syncTemplates':
        return encodePlaintext({
          result: await answerSyncRequest(library, LINK_METHODS[method].params.parse(params)),
        });
      case 'searchDesktop':
        return state.isSearchFailing
          ? encodeError('internalError')
          : encodePlaintext({result: {results: [], nextCursor: null}});
      case 'listPasses':
        return encodePlaintext({result: {passes: [...state.passes].reverse()}});
      case 'getFileChunk':
        return answerFileRequest(LINK_METHODS[method].params.parse(params).fileId);
      case 'setWakeAddress':
        state.wake = LINK_METHODS[method].params.parse(params).wake;
    }
    return encodePlaintext({result: {}});
  }

  async function handleEnvelope(envelope: Uint8Array): Promise<Uint8Array> {
    const pairing = await openRequest(envelope, keyPair, {pairingSecret: link.secret});
    if (pairing) {
      phonePublicKey =
        decodePlaintext(pairingRequestSchema, pairing.plaintext)?.message.publicKey ?? '';
      state.wake = null;
      return pairing.sealResponse(encodePlaintext({status: 'approved', desktop: getStatus()}));
    }
    const call = await openRequest(envelope, keyPair, {phonePublicKey});
    const request = call && decodePlaintext(linkRequestSchema, call.plaintext);
    if (!call || !request || !state.isRunning) {
      throw new TypeError('Network request failed');
    }
    return call.sealResponse(
      state.isPhoneRemoved ? encodeError('unpaired') : await answerCall(request.message),
    );
  }

  return {link, state, handleEnvelope};
}
