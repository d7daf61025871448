import {
  Aes256Gcm,
  CipherSuite,
  DhkemX25519HkdfSha256,
  HkdfSha256,
  HpkeError,
  type EncryptionContext,
} from '@hpke/core';
import {hkdf} from '@noble/hashes/hkdf.js';
import {sha256} from '@noble/hashes/sha2.js';
import {concatBytes, randomBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {base64urlnopad} from '@scure/base';
import {z} from 'zod';
import {LinkError} from './LinkError';
import {LINK_PROTOCOL_VERSION, linkKeySchema, MAX_ENVELOPE_BYTES} from './linkFormat';

const suite = new CipherSuite({
  kem: new DhkemX25519HkdfSha256(),
  kdf: new HkdfSha256(),
  aead: new Aes256Gcm(),
});

const REQUEST_INFO = utf8ToBytes('keychime/1 request');
const RESPONSE_EXPORTER_CONTEXT = utf8ToBytes('keychime/1 response');
const PAIRING_PSK_ID = utf8ToBytes('keychime/1 pairing');
const EMPTY_AAD = new Uint8Array();
const RESPONSE_NONCE_BYTES = 32;
const CIPHERTEXT_OFFSET = 1 + suite.kem.encSize;

export const MAX_RESPONSE_PLAINTEXT_BYTES =
  MAX_ENVELOPE_BYTES - RESPONSE_NONCE_BYTES - suite.aead.tagSize;

export const keyPairSchema = z.object({publicKey: linkKeySchema, privateKey: linkKeySchema});

/** An X25519 key pair in its stored form. */
export type KeyPair = z.infer<typeof keyPairSchema>;

/** A paired phone uses HPKE Auth mode; a pairing request uses PSK mode. */
export type SenderCredential = {phoneKeyPair: KeyPair} | {pairingSecret: string};
export type ExpectedSender = {phonePublicKey: string} | {pairingSecret: string};

type SealedRequest = {
  envelope: Uint8Array;
  openResponse(responseEnvelope: Uint8Array): Promise<Uint8Array>;
};

export type OpenedRequest = {
  plaintext: Uint8Array;
  sealResponse(responsePlaintext: Uint8Array): Promise<Uint8Array>;
};

export async function generateKeyPair(): Promise<KeyPair> {
  const {publicKey, privateKey} = await suite.kem.generateKeyPair();
  const encodeKey = (key: ArrayBuffer) => base64urlnopad.encode(new Uint8Array(key));
  return {
    publicKey: encodeKey(await suite.kem.serializePublicKey(publicKey)),
    privateKey: encodeKey(await suite.kem.serializePrivateKey(privateKey)),
  };
}

function importPublicKey(publicKey: string) {
  return suite.kem.deserializePublicKey(base64urlnopad.decode(publicKey));
}

type ImportedKeyPair = Awaited<ReturnType<typeof suite.kem.generateKeyPair>>;

// Importing a private key costs more than the key agreement itself.
const importedKeyPairs = new WeakMap<KeyPair, ImportedKeyPair>();

async function importKeyPair(keyPair: KeyPair): Promise<ImportedKeyPair> {
  const importedKeyPair = importedKeyPairs.get(keyPair) ?? {
    publicKey: await importPublicKey(keyPair.publicKey),
    privateKey: await suite.kem.deserializePrivateKey(base64urlnopad.decode(keyPair.privateKey)),
  };
  importedKeyPairs.set(keyPair, importedKeyPair);
  return importedKeyPair;
}

function createPsk(pairingSecret: string) {
  return {id: PAIRING_PSK_ID, key: base64urlnopad.decode(pairingSecret)};
}

/** Derives the response's key and nonce as in RFC 9458, section 4.4. */
async function deriveResponseCipher(
  context: EncryptionContext,
  enc: Uint8Array,
  responseNonce: Uint8Array,
) {
  const {keySize, nonceSize} = suite.aead;
  const secret = new Uint8Array(await context.export(RESPONSE_EXPORTER_CONTEXT, keySize));
  const salt = concatBytes(enc, responseNonce);
  const key = hkdf(sha256, secret, salt, utf8ToBytes('key'), keySize);
  const nonce = hkdf(sha256, secret, salt, utf8ToBytes('nonce'), nonceSize);
  return {cipher: suite.aead.createEncryptionContext(key), nonce};
}

export async function sealRequest(
  plaintext: Uint8Array,
  desktopPublicKey: string,
  sender: SenderCredential,
): Promise<SealedRequest> {
  const context = await suite.createSenderContext({
    recipientPublicKey: await importPublicKey(desktopPublicKey),
    info: REQUEST_INFO,
    ...('pairingSecret' in sender
      ? {psk: createPsk(sender.pairingSecret)}
      : {senderKey: await importKeyPair(sender.phoneKeyPair)}),
  });
  const enc = new Uint8Array(context.enc);
  const ciphertext = new Uint8Array(await context.seal(plaintext));
  const envelope = concatBytes(Uint8Array.of(LINK_PROTOCOL_VERSION), enc, ciphertext);
  if (envelope.length > MAX_ENVELOPE_BYTES) {
    throw new LinkError(
      'invalidRequest',
      `Envelope of ${envelope.length} bytes exceeds ${MAX_ENVELOPE_BYTES} bytes`,
    );
  }

  return {
    envelope,
    async openResponse(responseEnvelope) {
      const responseNonce = responseEnvelope.slice(0, RESPONSE_NONCE_BYTES);
      const {cipher, nonce} = await deriveResponseCipher(context, enc, responseNonce);
      const responseCiphertext = responseEnvelope.slice(RESPONSE_NONCE_BYTES);
      return new Uint8Array(await cipher.open(nonce, responseCiphertext, EMPTY_AAD));
    },
  };
}

/** Returns undefined unless `sender` sealed exactly this `envelope` for `desktopKeyPair`. */
export async function openRequest(
  envelope: Uint8Array,
  desktopKeyPair: KeyPair,
  sender: ExpectedSender,
): Promise<OpenedRequest | undefined> {
  if (envelope[0] !== LINK_PROTOCOL_VERSION || envelope.length > MAX_ENVELOPE_BYTES) {
    return undefined;
  }
  const enc = envelope.slice(1, CIPHERTEXT_OFFSET);
  try {
    const context = await suite.createRecipientContext({
      recipientKey: await importKeyPair(desktopKeyPair),
      enc,
      info: REQUEST_INFO,
      ...('pairingSecret' in sender
        ? {psk: createPsk(sender.pairingSecret)}
        : {senderPublicKey: await importPublicKey(sender.phonePublicKey)}),
    });
    return {
      plaintext: new Uint8Array(await context.open(envelope.slice(CIPHERTEXT_OFFSET))),
      async sealResponse(responsePlaintext) {
        const responseNonce = randomBytes(RESPONSE_NONCE_BYTES);
        const {cipher, nonce} = await deriveResponseCipher(context, enc, responseNonce);
        const ciphertext = await cipher.seal(nonce, responsePlaintext, EMPTY_AAD);
        return concatBytes(responseNonce, new Uint8Array(ciphertext));
      },
    };
  } catch (error) {
    if (error instanceof HpkeError) {
      return undefined;
    }
    throw error;
  }
}
