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

  return {
    rootCertificatePath: root.certificatePath,
    /** Returns the JWS of a monthly production transaction, with `fields` replaced. */
    signTransaction: (fields: object = {}) =>
      new SignJWT({
        bundleId: 'app.keychime',
        environment: 'Production',
        type: 'Auto-Renewable Subscription',
        productId: 'app.keychime.paid.month',
        signedDate: Date.now(),
        expiresDate: Date.parse('2100-01-01T00:00Z'),
        ...fields,
      })
        .setProtectedHeader({alg: 'ES256', x5c})
        .sign(createPrivateKey(readFileSync(leaf.keyPath))),
    close,
  };
}
