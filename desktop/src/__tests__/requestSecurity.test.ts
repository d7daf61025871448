import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {
  createDesktopClient,
  createDirectTransport,
  encodePlaintext,
  ENVELOPE_CONTENT_TYPE,
  generateKeyPair,
  MAX_ENVELOPE_BYTES,
  sealRequest,
} from '@keychime/protocol';
import {z} from 'zod';
import {MINUTE_MS, START_TIME, startTestDesktop} from './support/startTestDesktop';
import {trackResource} from './support/testResources';

const COPY_ACTION = {actionName: 'Copy to clipboard', text: 'Hello'};

/** Forwards TCP connections to `targetPort` and records the bytes of both directions. */
async function startCapturingProxy(targetPort: number) {
  const chunks: Buffer[] = [];
  const server = createServer(clientSocket => {
    const targetSocket = connect(targetPort, '127.0.0.1');
    for (const socket of [clientSocket, targetSocket]) {
      socket.on('data', chunk => chunks.push(chunk));
      trackResource({close: () => socket.destroy()});
    }
    clientSocket.pipe(targetSocket).pipe(clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  trackResource(server);
  const {port} = z.object({port: z.int()}).parse(server.address());
  return {address: `127.0.0.1:${port}`, getTraffic: () => Buffer.concat(chunks)};
}

async function startPairedDesktop() {
  const desktop = await startTestDesktop();
  const phone = await desktop.pairPhone();
  const sealPlaintext = (message: object) =>
    sealRequest(encodePlaintext(message), phone.link.desktopPublicKey, {
      phoneKeyPair: phone.keyPair,
    });
  const actionRequest = {
    id: 'request-1',
    sentAt: START_TIME,
    method: 'runAction',
    params: COPY_ACTION,
  };
  const postBody = (body: Uint8Array, contentType = ENVELOPE_CONTENT_TYPE) =>
    fetch(`http://${desktop.getAddress()}/link`, {
      method: 'POST',
      headers: {'content-type': contentType},
      body,
    });
  return {desktop, phone, actionRequest, sealPlaintext, postBody};
}

it('exposes no query, title, result or phone key in captured traffic', async () => {
  const desktop = await startTestDesktop({files: {'notes/Itinerary.md': 'Zanzibar ferry tickets'}});
  const phone = await desktop.pairPhone();
  await desktop.getDaemon().waitUntilIndexed();
  const proxy = await startCapturingProxy(desktop.getDaemon().port);
  const sendEnvelope = createDirectTransport({fetch, address: proxy.address});

  const page = await phone.callMethod('searchDesktop', {query: 'Zanzibar'}, {sendEnvelope});

  const {publicKey} = phone.keyPair;
  const secrets = [
    'Zanzibar',
    'Itinerary',
    'ferry',
    'searchDesktop',
    publicKey,
    Buffer.from(publicKey, 'base64url'),
  ];
  expect(page.results).toMatchObject([{title: 'Itinerary', snippet: 'Zanzibar ferry tickets'}]);
  expect(proxy.getTraffic().includes('HTTP/1.1 200')).toBe(true);
  expect(secrets.filter(secret => proxy.getTraffic().includes(secret))).toEqual([]);
});

it('runs the action of an unmodified envelope', async () => {
  const {desktop, actionRequest, sealPlaintext, postBody} = await startPairedDesktop();

  await postBody((await sealPlaintext(actionRequest)).envelope);

  expect(desktop.effects.writeClipboard.mock.calls).toEqual([['Hello']]);
});

it.each([
  ['version', 0],
  ['enc', 5],
  ['ciphertext', 60],
])('runs no action when a bit of the %s is modified', async (_part, byteIndex) => {
  const {desktop, actionRequest, sealPlaintext, postBody} = await startPairedDesktop();
  const {envelope} = await sealPlaintext(actionRequest);

  const response = await postBody(
    envelope.map((byte, index) => (index === byteIndex ? byte ^ 1 : byte)),
  );

  expect(response.status).toBe(400);
  expect(desktop.effects.writeClipboard).not.toHaveBeenCalled();
});

it('runs an action once when its envelope is replayed after a restart', async () => {
  const {desktop, phone} = await startPairedDesktop();
  await phone.callMethod('runAction', COPY_ACTION);
  await desktop.restartDaemon();

  await desktop.sendEnvelope(desktop.getLastEnvelope());

  expect(desktop.effects.writeClipboard).toHaveBeenCalledTimes(1);
});

it('runs an action once when its envelope is replayed after its id was pruned', async () => {
  const {desktop, phone} = await startPairedDesktop();
  await phone.callMethod('runAction', COPY_ACTION);
  const capturedEnvelope = desktop.getLastEnvelope();
  desktop.clock.now += 25 * 60 * MINUTE_MS;
  await phone.callMethod('setWakeAddress', {wake: null});

  await desktop.sendEnvelope(capturedEnvelope);

  expect(desktop.effects.writeClipboard).toHaveBeenCalledTimes(1);
});

it('keeps a new pairing when the earlier removePairing is replayed', async () => {
  const {desktop, phone} = await startPairedDesktop();
  await phone.callMethod('removePairing', {});
  const capturedEnvelope = desktop.getLastEnvelope();
  await desktop.pairPhone({keyPair: phone.keyPair});

  await desktop.sendEnvelope(capturedEnvelope);

  expect(await desktop.getControl().listPhones({})).toHaveLength(1);
});

it('answers 413 to a body above the envelope limit', async () => {
  const {postBody} = await startPairedDesktop();

  const response = await postBody(new Uint8Array(MAX_ENVELOPE_BYTES + 1));

  expect(response.status).toBe(413);
});

it('answers internalError when a result exceeds the envelope limit', async () => {
  const actions = Array.from({length: MAX_ENVELOPE_BYTES / 60}, (_, index) => ({
    name: String(index).padEnd(60, '-'),
    command: ['true'],
  }));
  const phone = await (await startTestDesktop({config: {actions}})).pairPhone();

  await expect(phone.callMethod('getStatus', {})).rejects.toMatchObject({code: 'internalError'});
});

it('runs no action whose text exceeds the envelope limit', async () => {
  const {desktop, phone} = await startPairedDesktop();

  const result = phone.callMethod('runAction', {
    ...COPY_ACTION,
    text: 'x'.repeat(MAX_ENVELOPE_BYTES),
  });

  await expect(result).rejects.toMatchObject({code: 'invalidRequest'});
  expect(desktop.effects.writeClipboard).not.toHaveBeenCalled();
});

it('runs no action from an envelope sent as text/plain', async () => {
  const {desktop, actionRequest, sealPlaintext, postBody} = await startPairedDesktop();

  const response = await postBody((await sealPlaintext(actionRequest)).envelope, 'text/plain');

  expect(response.status).toBe(415);
  expect(desktop.effects.writeClipboard).not.toHaveBeenCalled();
});

it('runs no action for a key that was never paired', async () => {
  const {desktop, phone} = await startPairedDesktop();
  const unpairedClient = createDesktopClient({
    phoneKeyPair: await generateKeyPair(),
    desktopPublicKey: phone.link.desktopPublicKey,
    getNow: () => START_TIME,
    sendEnvelope: desktop.sendEnvelope,
  });

  const result = unpairedClient.callMethod('runAction', COPY_ACTION);

  await expect(result).rejects.toMatchObject({code: 'rejected'});
  expect(desktop.effects.writeClipboard).not.toHaveBeenCalled();
});

it('runs no action for a removed phone', async () => {
  const {desktop, phone} = await startPairedDesktop();
  await desktop.removeAllPhones();

  const result = phone.callMethod('runAction', COPY_ACTION);

  await expect(result).rejects.toMatchObject({code: 'unpaired'});
  expect(desktop.effects.writeClipboard).not.toHaveBeenCalled();
});

it.each([
  [{method: 'constructor'}, 'unknownMethod'],
  [{params: {command: 'date'}}, 'invalidRequest'],
  [{sentAt: 'now'}, 'invalidRequest'],
])('answers a request with %j with the sealed error %s', async (overrides, expectedCode) => {
  const {desktop, actionRequest, sealPlaintext} = await startPairedDesktop();
  const {envelope, openResponse} = await sealPlaintext({...actionRequest, ...overrides});

  const plaintext = await openResponse(await desktop.sendEnvelope(envelope));

  expect(JSON.parse(Buffer.from(plaintext).toString()).error.code).toBe(expectedCode);
});
