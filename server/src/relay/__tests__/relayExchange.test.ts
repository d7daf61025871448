import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {
  deriveDesktopId,
  deriveReplyId,
  generateBackendSecret,
  MAX_RELAY_ENVELOPE_BYTES,
  RELAY_WAIT_PREFERENCE,
} from '@keychime/protocol';
import {openDesktopSocket} from '../../../../test/backend/testSockets';
import {waitUntil} from '../../../../test/backend/waitUntil';
import {ENVELOPE, setUpRelay} from './setUpRelay';

it('answers 202 to a request and returns its reply from the inbox once', async () => {
  const {desktop, postEnvelope, readInbox} = await setUpRelay();
  desktop.echoRequests();

  const postResponse = await postEnvelope();
  const inboxResponse = await readInbox();

  expect(postResponse.status).toBe(202);
  expect(new Uint8Array(await inboxResponse.arrayBuffer())).toEqual(ENVELOPE);
  expect((await readInbox()).status).toBe(404);
});

describe('with the wait preference', () => {
  const headers = {prefer: RELAY_WAIT_PREFERENCE};

  it('returns a fast reply in the response to the POST', async () => {
    const {desktop, postEnvelope} = await setUpRelay();
    desktop.echoRequests();

    const response = await postEnvelope(headers);

    expect(response.status).toBe(200);
    expect(response.headers.get('content-type')).toBe('application/octet-stream');
    expect(new Uint8Array(await response.arrayBuffer())).toEqual(ENVELOPE);
  });

  it('does not return a fast reply again from the inbox', async () => {
    const {desktop, postEnvelope, readInbox} = await setUpRelay();
    desktop.echoRequests();

    await postEnvelope(headers);

    expect((await readInbox()).status).toBe(404);
  });

  it('answers 202 before a slow reply, and returns that reply from the inbox', async () => {
    const {desktop, postEnvelope, readInbox} = await setUpRelay();

    const [postResponse, [frame]] = await Promise.all([
      postEnvelope(headers),
      once(desktop.socket, 'message'),
    ]);
    desktop.socket.send(frame);

    expect(postResponse.status).toBe(202);
    expect(new Uint8Array(await (await readInbox()).arrayBuffer())).toEqual(ENVELOPE);
  });

  it('returns envelopeRejected in the response to the POST', async () => {
    const {desktop, postEnvelope, replyId} = await setUpRelay();
    desktop.socket.on('message', () => desktop.socket.send(Buffer.from(replyId)));

    const response = await postEnvelope(headers);

    expect(await response.json()).toMatchObject({code: 'envelopeRejected'});
  });
});

it('relays an envelope of exactly 1 MiB in both directions', async () => {
  const {desktop, relayEnvelope} = await setUpRelay();
  desktop.echoRequests();
  const envelope = randomBytes(MAX_RELAY_ENVELOPE_BYTES);

  expect(envelope.equals(await relayEnvelope({envelope}))).toBe(true);
});

it('refuses an envelope one byte over 1 MiB', async () => {
  const {relayEnvelope} = await setUpRelay();
  const envelope = new Uint8Array(MAX_RELAY_ENVELOPE_BYTES + 1);

  await expect(relayEnvelope({envelope})).rejects.toMatchObject({code: 'payloadTooLarge'});
});

it('disconnects a desktop whose reply is one byte over 1 MiB', async () => {
  const {desktop, replyId, relayEnvelope} = await setUpRelay();

  desktop.socket.send(Buffer.alloc(replyId.length + MAX_RELAY_ENVELOPE_BYTES + 1));
  await once(desktop.socket, 'close');

  await expect(relayEnvelope()).rejects.toMatchObject({code: 'desktopNotConnected'});
});

it('matches replies that arrive in reverse order with their requests', async () => {
  const {desktop, relayEnvelope} = await setUpRelay();
  const envelopes = [1, 2, 3].map(byte => new Uint8Array([byte]));
  const frames: Buffer[] = [];
  desktop.socket.on('message', (frame: Buffer) => frames.unshift(frame));

  const replies = Promise.all(envelopes.map(envelope => relayEnvelope({envelope})));
  await waitUntil(() => frames.length === envelopes.length);
  frames.forEach(frame => desktop.socket.send(frame));

  expect(await replies).toEqual(envelopes);
});

it('queues nothing for a desktop that is not connected', async () => {
  const {url, issueLicence, relayEnvelope} = await setUpRelay();
  const desktopSecret = generateBackendSecret();
  const desktopId = deriveDesktopId(desktopSecret);
  const onMessage = jest.fn();

  await expect(relayEnvelope({desktopId})).rejects.toMatchObject({code: 'desktopNotConnected'});
  const desktop = await openDesktopSocket(url, {desktopSecret, licenceKey: await issueLicence()});
  desktop.echoRequests().on('message', onMessage);
  await relayEnvelope({desktopId});

  expect(onMessage).toHaveBeenCalledTimes(1);
});

it('reports a timeout when the desktop does not reply', async () => {
  const {relayEnvelope} = await setUpRelay({replyTimeoutMs: 2000});

  await expect(relayEnvelope()).rejects.toMatchObject({code: 'timeout'});
});

it('reports a lost reply when the desktop disconnects after receiving the request', async () => {
  const {desktop, relayEnvelope} = await setUpRelay({replyTimeoutMs: 3_600_000});
  desktop.socket.on('message', () => desktop.socket.terminate());

  await expect(relayEnvelope()).rejects.toThrow('no reply arrived');
});

it('keeps the reply when the inbox is read with the reply id in place of its secret', async () => {
  const {desktop, postEnvelope, readInbox, replyId} = await setUpRelay();
  desktop.echoRequests();
  await postEnvelope();

  expect((await readInbox(replyId)).status).toBe(404);
  expect((await readInbox()).status).toBe(200);
});

it('ignores a reply from another desktop', async () => {
  const {url, desktop, postEnvelope, readInbox, replyId} = await setUpRelay();
  const {socket: otherSocket} = await openDesktopSocket(url);
  await postEnvelope();

  otherSocket.send(Buffer.from(`${replyId}other`));
  otherSocket.ping();
  await once(otherSocket, 'pong');
  desktop.socket.send(Buffer.from(`${replyId}expected`));

  expect(await (await readInbox()).text()).toBe('expected');
});

it('refuses a reply id that is in use', async () => {
  const {desktop, postEnvelope, readInbox} = await setUpRelay();
  desktop.echoRequests();
  await postEnvelope();

  expect((await postEnvelope()).status).toBe(400);
  expect((await readInbox()).status).toBe(200);
});

it.each<[Record<string, string>, number]>([
  [{'content-type': 'text/plain'}, 415],
  [{'content-type': 'image/png'}, 415],
  [{'keychime-reply-id': 'short'}, 400],
  [{authorization: ''}, 402],
])('answers a request with the header %j with status %d', async (headers, expectedStatus) => {
  const {postEnvelope} = await setUpRelay();

  expect((await postEnvelope(headers)).status).toBe(expectedStatus);
});

it('refuses requests only while maxBufferedBytes is reached', async () => {
  const {desktop, postEnvelope, readInbox, relayEnvelope} = await setUpRelay({maxBufferedBytes: 3});
  desktop.echoRequests();
  await postEnvelope();

  await expect(relayEnvelope()).rejects.toMatchObject({code: 'overloaded'});
  await readInbox();
  expect(await relayEnvelope()).toEqual(ENVELOPE);
});

it('drops an unclaimed reply when other replies have reached maxBufferedBytes', async () => {
  const {desktop, postEnvelope, readInbox, replyId} = await setUpRelay({maxBufferedBytes: 100});
  const secondSecret = generateBackendSecret();
  await postEnvelope();
  await postEnvelope({'keychime-reply-id': deriveReplyId(secondSecret)});

  desktop.socket.send(Buffer.from(replyId + 'a'.repeat(100)));
  desktop.socket.send(Buffer.from(`${deriveReplyId(secondSecret)}b`));
  desktop.socket.ping();
  await once(desktop.socket, 'pong');

  expect((await readInbox(secondSecret)).status).toBe(404);
  expect((await readInbox()).status).toBe(200);
});

it('completes a request in progress during shutdown', async () => {
  const {desktop, relayEnvelope, close} = await setUpRelay();
  const reply = relayEnvelope();
  const [frame] = await once(desktop.socket, 'message');

  const shutdown = close();
  desktop.socket.send(frame);

  expect(await reply).toEqual(ENVELOPE);
  await shutdown;
});

it('refuses a new request during shutdown', async () => {
  const {desktop, postEnvelope, readInbox, relayEnvelope, close} = await setUpRelay();
  desktop.echoRequests();
  await postEnvelope();

  const shutdown = close();

  await expect(relayEnvelope()).rejects.toMatchObject({code: 'overloaded'});
  await Promise.all([readInbox(), shutdown]);
});
