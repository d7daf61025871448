import {
  createDesktopClient,
  createDirectTransport,
  decodePlaintext,
  encodePlaintext,
  generateKeyPair,
  hasPassSupport,
  LinkError,
  linkRequestSchema,
  openRequest,
  probeAddresses,
  type LinkRequest,
} from '..';

const CLOCK_SKEW_REPLY = {error: {code: 'clockSkew', message: '', desktopTime: 9_000_000}};
const PASSES_REPLY = {result: {passes: []}};

/** Returns a client whose desktop answers with `replies` in order. */
async function createScriptedClient(replies: object[]) {
  const desktopKeyPair = await generateKeyPair();
  const phoneKeyPair = await generateKeyPair();
  const requests: (LinkRequest | undefined)[] = [];
  const client = createDesktopClient({
    phoneKeyPair,
    desktopPublicKey: desktopKeyPair.publicKey,
    getNow: () => 1000,
    async sendEnvelope(envelope) {
      const request = await openRequest(envelope, desktopKeyPair, {
        phonePublicKey: phoneKeyPair.publicKey,
      });
      const reply = replies[requests.length];
      if (!request || !reply) {
        throw new Error(`Unexpected request at index ${requests.length}`);
      }
      requests.push(decodePlaintext(linkRequestSchema, request.plaintext)?.message);
      return request.sealResponse(encodePlaintext(reply));
    },
  });
  return {client, requests};
}

describe('createDesktopClient', () => {
  it('retries with the same id and the time of the desktop after clockSkew', async () => {
    const {client, requests} = await createScriptedClient([CLOCK_SKEW_REPLY, PASSES_REPLY]);

    await client.callMethod('listPasses', {}, {requestId: 'id-1'});

    expect(requests).toMatchObject([
      {id: 'id-1', sentAt: 1000},
      {id: 'id-1', sentAt: 9_000_000},
    ]);
  });

  it('applies the corrected clock offset to later calls', async () => {
    const {client, requests} = await createScriptedClient([
      CLOCK_SKEW_REPLY,
      PASSES_REPLY,
      PASSES_REPLY,
    ]);
    await client.callMethod('listPasses', {});

    await client.callMethod('listPasses', {});

    expect(requests[2]?.sentAt).toBe(9_000_000);
  });

  it.each([
    ['a second clockSkew', 'clockSkew', [CLOCK_SKEW_REPLY, CLOCK_SKEW_REPLY]],
    ['a result of the wrong shape', 'invalidReply', [{result: {passes: 'none'}}]],
    ['an unknown error code', 'internalError', [{error: {code: 'futureCode', message: ''}}]],
  ])('rejects %s with the code %s', async (_description, expectedCode, replies) => {
    const {client} = await createScriptedClient(replies);

    await expect(client.callMethod('listPasses', {})).rejects.toMatchObject({code: expectedCode});
  });

  it('rejects an unsealed unpaired error with invalidReply', async () => {
    const {client} = await createScriptedClient([]);
    const sendEnvelope = async () => encodePlaintext({error: {code: 'unpaired', message: ''}});

    const result = client.callMethod('listPasses', {}, {sendEnvelope});

    await expect(result).rejects.toMatchObject({code: 'invalidReply'});
  });
});

describe('createDirectTransport', () => {
  it('aborts the request and rejects with unreachable after timeoutMs', async () => {
    const fetch = (_url: string, {signal}: RequestInit) =>
      new Promise<Response>((_resolve, reject) => signal?.addEventListener('abort', reject));
    const sendEnvelope = createDirectTransport({fetch, address: '127.0.0.1:1', timeoutMs: 0});

    await expect(sendEnvelope(new Uint8Array())).rejects.toMatchObject({code: 'unreachable'});
  });

  it('sends nothing to an address that is not local', async () => {
    const fetch = jest.fn();
    const sendEnvelope = createDirectTransport({fetch, address: 'desktop.invalid:80'});

    await expect(sendEnvelope(new Uint8Array())).rejects.toMatchObject({code: 'unreachable'});
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('probeAddresses', () => {
  async function probeAddress(address: string): Promise<string> {
    if (address === 'rejected' || address === 'unreachable' || address === 'unpaired') {
      throw new LinkError(address, '');
    }
    return address === 'pending' ? new Promise(() => {}) : 'status';
  }

  it('resolves with the address that replies while another is pending', async () => {
    const probe = await probeAddresses(['pending', 'rejected', 'desktop'], probeAddress);

    expect(probe).toEqual({address: 'desktop', result: 'status'});
  });

  it.each([
    [['pending', 'unpaired'], 'unpaired'],
    [['rejected', 'unreachable'], 'rejected'],
    [[], 'unreachable'],
  ])('rejects for the outcomes %j with %s', async (addresses, expectedCode) => {
    await expect(probeAddresses(addresses, probeAddress)).rejects.toMatchObject({
      code: expectedCode,
    });
  });
});

it.each([
  ['0.10.0', false],
  ['1.0.0-beta.1', false],
  ['1.0.0', true],
  ['10.0.0', true],
])('reports pass support of desktop version %s as %s', (version, expected) => {
  expect(hasPassSupport(version)).toBe(expected);
});
