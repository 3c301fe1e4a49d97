import { randomUUID, type KeyObject } from 'node:crypto';
import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { isValidAssertion } from '../loopback/google-assertion.ts';
import {
  buildSubscriptionPurchase,
  PACKAGE_NAME,
  type GooglePlayRecord,
} from './google-play-payloads.ts';
import { getBearerToken } from './loopback-server.ts';

export const CLIENT_EMAIL = 'play-api@example.iam.gserviceaccount.com';
export const PUSH_KEY_ID = 'loopback-push-key';

const ASSERTION_CLAIMS = {
  issuer: CLIENT_EMAIL,
  scope: 'https://www.googleapis.com/auth/androidpublisher',
};
const PURCHASES_PATH = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

export function registerGooglePlayRoutes(
  app: FastifyInstance,
  records: Map<string, GooglePlayRecord>,
  publicKeys: { serviceAccount: KeyObject; push: KeyObject },
) {
  const accessToken = randomUUID();
  app.register(formBody);
  app.addHook('preHandler', async (request, reply) => {
    if (request.url.startsWith(PURCHASES_PATH) && getBearerToken(request) !== accessToken) {
      await sendApiError(reply, 401, 'Invalid Credentials');
    }
  });

  app.get('/www.googleapis.com/oauth2/v3/certs', () => ({
    keys: [{ ...publicKeys.push.export({ format: 'jwk' }), kid: PUSH_KEY_ID, alg: 'RS256' }],
  }));

  app.post<{ Body: { grant_type: string; assertion: string } }>(
    '/oauth2.googleapis.com/token',
    async ({ body }, reply) => {
      const isAuthorized =
        body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        (await isValidAssertion(body.assertion, publicKeys.serviceAccount, ASSERTION_CLAIMS));
      if (!isAuthorized) {
        return reply.code(400).send({ error: 'invalid_grant', error_description: 'Invalid JWT.' });
      }
      return { access_token: accessToken, token_type: 'Bearer', expires_in: 3600 };
    },
  );

  app.get<{ Params: { token: string } }>(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    async ({ params }, reply) => {
      const record = records.get(params.token);
      if (!record) {
        return sendApiError(reply, 400, 'Invalid Value');
      }
      if (record.isTokenExpired) {
        return sendApiError(reply, 410, 'The purchase token is no longer valid.');
      }
      return buildSubscriptionPurchase(record);
    },
  );

  app.post<{ Params: { productId: string; token: string } }>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token(^[^:]+)::acknowledge`,
    async ({ params }, reply) => {
      const record = records.get(params.token);
      if (record?.productId !== params.productId) {
        return sendApiError(reply, 400, 'Invalid Value');
      }
      record.acknowledgementCount += 1;
      return reply.code(204).send();
    },
  );
}

function sendApiError(reply: FastifyReply, code: number, message: string) {
  return reply.code(code).send({ error: { code, message } });
}
