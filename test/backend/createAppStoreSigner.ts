import {createPrivateKey, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {SignJWT} from 'jose';
import {createCertificate} from './createCertificate';
import {createTemporaryDirectory} from './createTemporaryDirectory';

/** Generates a certificate chain with the extensions of the App Store's, and signs with its leaf. */
export function createAppStoreSigner() {
  const {directory, close} = createTemporaryDirectory();
  const root = createCertificate(directory, 'root');
  const intermediate = createCertificate(directory, 'intermediate', {
    issuer: root,
    extensionOid: '1.2.840.113635.100.6.2.1',
  });
  const leaf = createCertificate(directory, 'leaf', {
    issuer: intermediate,
    extensionOid: '1.2.840.113635.100.6.11.1',
  });
  const x5c = [leaf, intermediate, root].map(({certificatePath}) =>
    new X509Certificate(readFileSync(certificatePath)).raw.toString('base64'),
  );

  function signPayload(fields: object): Promise<string> {
    return new SignJWT({
      environment: 'Production',
      originalTransactionId: '1000',
      productId: 'app.keychime.paid.month',
      signedDate: Date.now(),
      ...fields,
    })
      .setProtectedHeader({alg: 'ES256', x5c})
      .sign(createPrivateKey(readFileSync(leaf.keyPath)));
  }

  return {
    rootCertificatePath: root.certificatePath,
    /** Returns the JWS of a monthly production transaction, with `fields` replaced. */
    signTransaction: (fields: object = {}) =>
      signPayload({
        bundleId: 'app.keychime',
        type: 'Auto-Renewable Subscription',
        expiresDate: Date.parse('2100-01-01T00:00Z'),
        ...fields,
      }),
    /** Returns the JWS of the renewal info of that transaction, with `fields` replaced. */
    signRenewalInfo: (fields: object) => signPayload({autoRenewStatus: 1, ...fields}),
    close,
  };
}
