import 'reflect-metadata';
import { KeyObject, type webcrypto } from 'node:crypto';
import { DAY_MS } from '@overlap/domain';
import * as x509 from '@peculiar/x509';
import { SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';
import { CERTIFICATE_ALGORITHM, exportPem } from '../loopback/credentials.ts';

// @types/jsrsasign lacks this documented class.
declare module 'jsrsasign' {
  namespace KJUR.asn1.ocsp {
    export class OCSPResponse {
      constructor(parameters: object);
      getEncodedHex(): string;
    }
  }
}

export type CertificateChain = Awaited<ReturnType<typeof createCertificateChain>>;

interface CertifiedKey {
  certificate: x509.X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const DER_NULL = new Uint8Array([0x05, 0x00]);

/**
 * Generates a root, an intermediate and a leaf with the extensions that Apple's verifier requires.
 * The caller serves `ocspResponses[name]` at `${ocspUrl}/${name}`.
 */
export async function createCertificateChain(ocspUrl: string) {
  const root = await issueCertificate('Root', [new x509.BasicConstraintsExtension(true)]);
  const intermediate = await issueCertificate(
    'Intermediate',
    [
      new x509.BasicConstraintsExtension(true),
      new x509.Extension(APPLE_INTERMEDIATE_OID, false, DER_NULL),
      new x509.AuthorityInfoAccessExtension({ ocsp: `${ocspUrl}/intermediate` }),
    ],
    root,
  );
  const leaf = await issueCertificate(
    'Leaf',
    [
      new x509.Extension(APPLE_LEAF_OID, false, DER_NULL),
      new x509.AuthorityInfoAccessExtension({ ocsp: `${ocspUrl}/leaf` }),
    ],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  const ocspResponses = {
    intermediate: await buildOcspResponse(intermediate, root, 'good'),
    leaf: await buildOcspResponse(leaf, intermediate, 'good'),
  };

  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    ocspResponses,
    signPayload: (payload: object) =>
      new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
    revokeLeaf: async () => {
      ocspResponses.leaf = await buildOcspResponse(leaf, intermediate, 'revoked');
    },
  };
}

/** The certificate is self-signed if `issuer` is undefined. */
async function issueCertificate(name: string, extensions: x509.Extension[], issuer?: CertifiedKey) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(CERTIFICATE_ALGORITHM, true, [
    'sign',
  ]);
  const subject = `CN=Loopback ${name}`;
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: CERTIFICATE_ALGORITHM,
    extensions,
  });
  return { certificate, privateKey };
}

async function buildOcspResponse(
  subject: CertifiedKey,
  issuer: CertifiedKey,
  status: 'good' | 'revoked',
) {
  // Apple's verifier accepts only a delegated responder, not a response signed by the issuer.
  const responder = await issueCertificate(
    'OCSP Responder',
    [new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.ocspSigning])],
    issuer,
  );
  const responderPem = responder.certificate.toString('pem');
  const currentTime = formatGeneralizedTime(Date.now());
  const response = new jsrsasign.KJUR.asn1.ocsp.OCSPResponse({
    resstatus: 0,
    restype: 'ocspBasic',
    respid: { name: { str: `/${responder.certificate.subject}` } },
    prodat: currentTime,
    array: [
      {
        certid: {
          issuerCert: issuer.certificate.toString('pem'),
          subjectCert: subject.certificate.toString('pem'),
          alg: 'sha256',
        },
        status: { status, time: currentTime },
        thisupdate: currentTime,
        nextupdate: formatGeneralizedTime(Date.now() + DAY_MS),
      },
    ],
    sigalg: 'SHA256withECDSA',
    reskey: exportPem(KeyObject.from(responder.privateKey)),
    certs: [responderPem],
  });
  return Buffer.from(response.getEncodedHex(), 'hex');
}

/** Formats `timestamp` as `YYYYMMDDHHMMSSZ`. */
function formatGeneralizedTime(timestamp: number) {
  return new Date(timestamp).toISOString().replaceAll(/[-T:]|\.\d+/g, '');
}
