import http2 from 'node:http2';
import { jwtVerify } from 'jose';
import type { ApnsPushSenderOptions } from '../../src/providers/push/apns-push-sender.ts';
import { generateLoopbackCertificate, generateSigningKey } from './credentials.ts';
import { type LoopbackRequest, type LoopbackResponse, serveRequest } from './http-server.ts';
import { listenOnLoopback } from './listen-on-loopback.ts';

const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';

/** Records each request with a valid JWT, and answers it from `queuedResponses` or else with 200. */
export async function startApnsServer() {
  const { publicKey, privateKey } = generateSigningKey('ES256');
  const certificate = await generateLoopbackCertificate();
  const requests: LoopbackRequest[] = [];
  const queuedResponses: LoopbackResponse[] = [];

  function isAuthorized({ headers }: LoopbackRequest) {
    const jwt = headers.authorization?.match(/^bearer (.+)$/)?.[1] ?? '';
    return jwtVerify(jwt, publicKey, { issuer: TEAM_ID, maxTokenAge: '1 hour' }).then(
      ({ protectedHeader }) => protectedHeader.kid === KEY_ID,
      () => false,
    );
  }

  async function handleRequest(request: LoopbackRequest) {
    if (!(await isAuthorized(request))) {
      return { status: 403, body: { reason: 'InvalidProviderToken' } };
    }
    requests.push(request);
    if (Buffer.byteLength(request.body) > 4_096) {
      return { status: 413, body: { reason: 'PayloadTooLarge' } };
    }
    return queuedResponses.shift() ?? { status: 200 };
  }

  const server = http2.createSecureServer(certificate, (request, response) => {
    void serveRequest(request, response, handleRequest);
  });
  const { host, close } = await listenOnLoopback(server);

  const senderOptions: ApnsPushSenderOptions = {
    url: `https://${host}`,
    bundleId: 'com.example.overlap',
    teamId: TEAM_ID,
    keyId: KEY_ID,
    privateKey,
    caCertificates: [certificate.cert],
  };
  return { senderOptions, requests, queuedResponses, close };
}
