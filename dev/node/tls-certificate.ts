import { generateKeyPairSync } from 'node:crypto';

import forge from 'node-forge';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;
const DNS_NAME_TYPE = 2;

export interface TlsCertificate {
  certificatePem: string;
  privateKeyPem: string;
}

/** A self-signed server certificate, which a client trusts by using it as its only root. */
export function createTlsCertificate(hostName: string): TlsCertificate {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
  });
  const name = [{ name: 'commonName', value: hostName }];
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.serialNumber = '01';
  certificate.validity.notBefore = new Date(Date.now() - ONE_DAY_MS);
  certificate.validity.notAfter = new Date(Date.now() + ONE_DAY_MS);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([
    { name: 'basicConstraints', cA: true },
    { name: 'subjectAltName', altNames: [{ type: DNS_NAME_TYPE, value: hostName }] },
  ]);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  return { certificatePem: forge.pki.certificateToPem(certificate), privateKeyPem: privateKey };
}
