import { randomUUID } from 'node:crypto';
import { runSystemTransaction } from '../../src/database/transaction.ts';
import { createSession } from '../../src/features/auth/index.ts';
import type { App } from '../../src/http/route-types.ts';

/** Resolves with the response's body, and rejects if its status is an error. */
type SendRequest = <Body>(url: string, payload?: object) => Promise<Body>;

export interface ApiClient extends Record<'get' | 'post' | 'put', SendRequest> {
  userId: string;
}

/** Signs in as `userId`. Requests run in process, and a `Buffer` payload is sent as a JPEG. */
export async function createApiClient(app: App, userId: string): Promise<ApiClient> {
  const token = await runSystemTransaction(app.dependencies, (context) =>
    createSession(context, userId, 'Demo'),
  );

  function bindMethod(method: 'GET' | 'POST' | 'PUT'): SendRequest {
    return async (url, payload) => {
      const headers = {
        authorization: `Bearer ${token}`,
        ...(Buffer.isBuffer(payload) && {
          'content-type': 'image/jpeg',
          'idempotency-key': randomUUID(),
        }),
      };
      const { statusCode, body } = await app.inject({ method, url, payload, headers });
      if (statusCode >= 400) {
        throw new Error(`${method} ${url} failed with statusCode ${statusCode}: ${body}`);
      }
      return body === '' ? undefined : JSON.parse(body);
    };
  }

  return { userId, get: bindMethod('GET'), post: bindMethod('POST'), put: bindMethod('PUT') };
}
