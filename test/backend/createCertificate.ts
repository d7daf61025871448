import {execFileSync} from 'node:child_process';
import path from 'node:path';

type CertificateFiles = {certificatePath: string; keyPath: string};

type CertificateOptions = {
  /** Without it the certificate is self-signed. */
  issuer?: CertificateFiles;
  extensionOid?: string;
};

/** Writes a P-256 key and a CA certificate for it into `directory`, with OpenSSL 3. */
export function createCertificate(
  directory: string,
  name: string,
  {issuer, extensionOid}: CertificateOptions = {},
): CertificateFiles {
  const certificatePath = path.join(directory, `${name}.pem`);
  const keyPath = path.join(directory, `${name}.key`);
  const commandArguments = [
    ['req', '-x509', '-nodes', '-subj', `/CN=${name}`],
    ['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256'],
    ['-keyout', keyPath, '-out', certificatePath],
    issuer ? ['-CA', issuer.certificatePath, '-CAkey', issuer.keyPath] : [],
    extensionOid ? ['-addext', `${extensionOid}=ASN1:NULL`] : [],
  ];
  execFileSync('openssl', commandArguments.flat(), {stdio: 'pipe'});
  return {certificatePath, keyPath};
}
