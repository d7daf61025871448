import fc from 'fast-check';
import {
  decodePlaintext,
  generateKeyPair,
  linkRequestSchema,
  openRequest,
  sealRequest,
  type KeyPair,
} from '..';
import {generateBackendSecret} from '../../backend';

const PROPERTY_OPTIONS = {seed: 9180, numRuns: 100};
const PLAINTEXT = Uint8Array.of(1, 2, 3);

const bytesArbitrary = fc.uint8Array({maxLength: 200, size: 'max'});

let desktopKeyPair: KeyPair;
let phoneKeyPair: KeyPair;

beforeAll(async () => {
  desktopKeyPair = await generateKeyPair();
  phoneKeyPair = await generateKeyPair();
});

function sealAsPhone(plaintext: Uint8Array) {
  return sealRequest(plaintext, desktopKeyPair.publicKey, {phoneKeyPair});
}

function openAsDesktop(envelope: Uint8Array) {
  return openRequest(envelope, desktopKeyPair, {phonePublicKey: phoneKeyPair.publicKey});
}

async function createExchange(responsePlaintext: Uint8Array) {
  const {envelope, openResponse} = await sealAsPhone(PLAINTEXT);
  const response = await (await openAsDesktop(envelope))?.sealResponse(responsePlaintext);
  if (!response) {
    throw new Error('The request envelope did not open');
  }
  return {openResponse, response};
}

function flipBit(bytes: Uint8Array, bitIndex: number): Uint8Array {
  const byteIndex = Math.floor(bitIndex / 8) % bytes.length;
  return bytes.map((byte, index) => (index === byteIndex ? byte ^ (1 << (bitIndex % 8)) : byte));
}

it('opens any request to its plaintext', async () => {
  const property = fc.asyncProperty(bytesArbitrary, async plaintext => {
    const {envelope} = await sealAsPhone(plaintext);

    expect((await openAsDesktop(envelope))?.plaintext).toEqual(plaintext);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('opens any response to its plaintext', async () => {
  const property = fc.asyncProperty(bytesArbitrary, async plaintext => {
    const {openResponse, response} = await createExchange(plaintext);

    expect(await openResponse(response)).toEqual(plaintext);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('opens no request with one modified bit', async () => {
  const {envelope} = await sealAsPhone(PLAINTEXT);

  for (let bitIndex = 0; bitIndex < envelope.length * 8; bitIndex++) {
    expect(await openAsDesktop(flipBit(envelope, bitIndex))).toBeUndefined();
  }
});

it('opens no response with one modified bit', async () => {
  const {openResponse, response} = await createExchange(PLAINTEXT);

  for (let bitIndex = 0; bitIndex < response.length * 8; bitIndex++) {
    await expect(openResponse(flipBit(response, bitIndex))).rejects.toBeDefined();
  }
});

it('returns undefined for arbitrary bytes after a valid version', async () => {
  const property = fc.asyncProperty(bytesArbitrary, async bytes => {
    expect(await openAsDesktop(Uint8Array.of(1, ...bytes))).toBeUndefined();
  });
  const lowOrderEnc = new Uint8Array(64);

  await fc.assert(property, {...PROPERTY_OPTIONS, examples: [[new Uint8Array()], [lowOrderEnc]]});
});

it('decodes arbitrary bytes as no request', () => {
  const property = fc.property(bytesArbitrary, bytes => {
    expect(decodePlaintext(linkRequestSchema, bytes)).toBeUndefined();
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('does not open the response to another request', async () => {
  const first = await createExchange(PLAINTEXT);
  const second = await createExchange(PLAINTEXT);

  await expect(first.openResponse(second.response)).rejects.toBeDefined();
});

it('does not open a request whose sender has only the public key of the phone', async () => {
  const forgedKeyPair = {...(await generateKeyPair()), publicKey: phoneKeyPair.publicKey};

  const {envelope} = await sealRequest(PLAINTEXT, desktopKeyPair.publicKey, {
    phoneKeyPair: forgedKeyPair,
  });

  expect(await openAsDesktop(envelope)).toBeUndefined();
});

it('does not open a pairing request as the request of a paired phone', async () => {
  const sender = {pairingSecret: generateBackendSecret()};

  const {envelope} = await sealRequest(PLAINTEXT, desktopKeyPair.publicKey, sender);

  expect(await openAsDesktop(envelope)).toBeUndefined();
});
