import { randomUUID } from 'node:crypto';
import type { FcmPushSenderOptions } from '../../src/providers/push/fcm-push-sender.ts';
import { generateSigningKey } from './credentials.ts';
import { isValidAssertion } from './google-assertion.ts';
import { startHttpServer, type LoopbackRequest, type LoopbackResponse } from './http-server.ts';

const PROJECT_ID = 'overlap-test';
const CLIENT_EMAIL = 'push@example.com';
const ASSERTION_CLAIMS = {
  issuer: CLIENT_EMAIL,
  scope: 'https://www.googleapis.com/auth/firebase.messaging',
};

interface FcmMessage {
  token: string;
  notification: { title: string; body: string };
  data: Record<string, string>;
}

/**
 * Exchanges a valid service account JWT for an access token. Records each authorized message, and
 * answers it from `queuedResponses` or else with 200.
 */
export async function startFcmServer() {
  const { publicKey, privateKey } = generateSigningKey('RS256');
  const accessTokens: string[] = [];
  const messages: FcmMessage[] = [];
  const queuedResponses: LoopbackResponse[] = [];

  async function issueAccessToken({ body }: LoopbackRequest) {
    const assertion = new URLSearchParams(body).get('assertion') ?? '';
    if (!(await isValidAssertion(assertion, publicKey, ASSERTION_CLAIMS))) {
      return { status: 400, body: { error: 'invalid_grant' } };
    }
    const token = randomUUID();
    accessTokens.push(token);
    return { status: 200, body: { access_token: token, token_type: 'Bearer', expires_in: 3_599 } };
  }

  function acceptMessage({ method, path, headers, body }: LoopbackRequest) {
    if (method !== 'POST' || path !== `/v1/projects/${PROJECT_ID}/messages:send`) {
      return { status: 404, body: { error: { status: 'NOT_FOUND' } } };
    }
    if (!accessTokens.some((token) => headers.authorization === `Bearer ${token}`)) {
      return { status: 401, body: { error: { status: 'UNAUTHENTICATED' } } };
    }
    messages.push(JSON.parse(body).message);
    const name = `projects/${PROJECT_ID}/messages/${messages.length}`;
    return queuedResponses.shift() ?? { status: 200, body: { name } };
  }

  const { url, close } = await startHttpServer((request) =>
    request.path === '/token' ? issueAccessToken(request) : acceptMessage(request),
  );

  const senderOptions: FcmPushSenderOptions = {
    url,
    tokenUrl: `${url}/token`,
    projectId: PROJECT_ID,
    clientEmail: CLIENT_EMAIL,
    privateKey,
  };
  return { senderOptions, accessTokens, messages, queuedResponses, close };
}
