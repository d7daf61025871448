import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  createDesktopClient,
  createDirectTransport,
  generateKeyPair,
  parsePairingLink,
  requestPairing,
  type KeyPair,
  type SendEnvelope,
} from '@keychime/protocol';
import {configSchema, startDaemon} from '../..';
import {trackResource, createTestDirectory} from './testResources';

export const MINUTE_MS = 60_000;
export const START_TIME = Date.parse('2027-01-11T10:00Z');

type TestDesktopOptions = {
  /** Content by path; the first path segment is the source's section, as in `notes/trip.md`. */
  files?: Record<string, string | Uint8Array>;
  config?: object;
  dataDirectory?: string;
};

type TestPhoneOptions = {name?: string; keyPair?: KeyPair; clockOffsetMs?: number};

function writeSources(directory: string, files: TestDesktopOptions['files'] = {}) {
  const sources: Record<string, string[]> = {};
  for (const [relativePath, content] of Object.entries(files)) {
    const [sectionName = ''] = relativePath.split('/');
    sources[sectionName] = [path.join(directory, sectionName)];
    mkdirSync(path.dirname(path.join(directory, relativePath)), {recursive: true});
    writeFileSync(path.join(directory, relativePath), content);
  }
  return sources;
}

export function createMockEffects() {
  const createEffect = () => jest.fn(async (_argument: string) => {});
  return {openPath: createEffect(), revealPath: createEffect(), writeClipboard: createEffect()};
}

/** Starts the real daemon on loopback with a manual clock. It stops when the test ends. */
export async function startTestDesktop(options: TestDesktopOptions = {}) {
  const homeDirectory = createTestDirectory();
  const {dataDirectory = path.join(homeDirectory, 'data')} = options;
  const notePath = path.join(homeDirectory, 'Keychime.md');
  const clock = {now: START_TIME};
  const effects = createMockEffects();
  const config = configSchema.parse({
    name: 'Test desktop',
    sources: writeSources(homeDirectory, options.files),
    notePath,
    network: {host: '127.0.0.1', port: 0, advertise: false},
    ...options.config,
  });
  const startInstance = () =>
    startDaemon({dataDirectory, config, effects, getNow: () => clock.now, logMessage: () => {}});
  let daemon = await startInstance();
  trackResource({close: () => daemon.close()});

  const getAddress = () => `127.0.0.1:${daemon.port}`;
  const sentEnvelopes: Uint8Array[] = [];
  const sendEnvelope: SendEnvelope = envelope => {
    sentEnvelopes.push(envelope);
    return createDirectTransport({fetch, address: getAddress()})(envelope);
  };

  async function createPairingLink() {
    const parsedLink = parsePairingLink((await daemon.control.createPairingOffer({})).link);
    if (parsedLink.status !== 'valid') {
      throw new Error(`The pairing link has status "${parsedLink.status}"`);
    }
    return parsedLink.link;
  }

  async function pairPhone({name = 'Pixel', keyPair, clockOffsetMs = 0}: TestPhoneOptions = {}) {
    const phoneKeyPair = keyPair ?? (await generateKeyPair());
    const link = await createPairingLink();
    await requestPairing(link, {publicKey: phoneKeyPair.publicKey, name}, sendEnvelope);
    await daemon.control.approvePairingOffer(link);
    const {desktopPublicKey} = link;
    const getNow = () => clock.now + clockOffsetMs;
    const client = createDesktopClient({phoneKeyPair, desktopPublicKey, getNow, sendEnvelope});
    return {...client, keyPair: phoneKeyPair, link};
  }

  return {
    homeDirectory,
    dataDirectory,
    clock,
    effects,
    getDaemon: () => daemon,
    getControl: () => daemon.control,
    getAddress,
    sendEnvelope,
    getLastEnvelope: () => sentEnvelopes[sentEnvelopes.length - 1] ?? new Uint8Array(),
    createPairingLink,
    pairPhone,
    readNote: () => readFileSync(notePath, 'utf8'),
    async removeAllPhones() {
      for (const phone of await daemon.control.listPhones({})) {
        await daemon.control.removePhone({phoneId: phone.id});
      }
    },
    /** The restarted daemon listens on another port. */
    async restartDaemon() {
      await daemon.close();
      daemon = await startInstance();
    },
  };
}
