import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import type { App } from '../src/http/route-types.ts';

type SendRequest = (
  url: string,
  body?: InjectOptions['payload'],
  headers?: Record<string, string>,
) => Promise<LightMyRequestResponse>;

export type HttpClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', SendRequest>;

/** Sends requests to `app` in process, with `token` as the bearer token if it is given. */
export function createHttpClient(app: App, token?: string): HttpClient {
  const sessionHeaders = token ? { authorization: `Bearer ${token}` } : {};
  const bindMethod =
    (method: keyof HttpClient): SendRequest =>
    (url, payload, headers) =>
      app.inject({ method, url, payload, headers: { ...sessionHeaders, ...headers } });
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}

/** For a request that builds a fixture, whose failure no assertion would report. */
export async function requireSuccess(request: Promise<LightMyRequestResponse>) {
  const response = await request;
  if (response.statusCode >= 300) {
    throw new Error(
      `${response.raw.req.url} failed with statusCode ${response.statusCode}: ${response.body}`,
    );
  }
  return response;
}
