import 'reflect-metadata';
import { generateKeyPairSync, KeyObject } from 'node:crypto';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';

export const CERTIFICATE_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

export function generateSigningKey(algorithm: 'ES256' | 'RS256') {
  const { publicKey, privateKey } =
    algorithm === 'ES256'
      ? generateKeyPairSync('ec', { namedCurve: 'P-256' })
      : generateKeyPairSync('rsa', { modulusLength: 2048 });
  return { publicKey, privateKey: exportPem(privateKey) };
}

/** Generates a self-signed TLS certificate for 127.0.0.1. */
export async function generateLoopbackCertificate() {
  const keys = await crypto.subtle.generateKey(CERTIFICATE_ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=127.0.0.1',
    keys,
    signingAlgorithm: CERTIFICATE_ALGORITHM,
    extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])],
  });
  return { cert: certificate.toString('pem'), key: exportPem(KeyObject.from(keys.privateKey)) };
}

export function exportPem(privateKey: KeyObject) {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}
