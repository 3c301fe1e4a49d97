import http from 'node:http';
import type http2 from 'node:http2';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from './listen-on-loopback.ts';

export interface LoopbackRequest {
  method: string;
  path: string;
  headers: http.IncomingHttpHeaders;
  body: string;
}

/** An object `body` is sent as JSON. `'no_response'` leaves the request open. */
export type LoopbackResponse =
  { status: number; headers?: Record<string, string>; body?: object | string } | 'no_response';

type RequestHandler = (request: LoopbackRequest) => LoopbackResponse | Promise<LoopbackResponse>;

export async function startHttpServer(handleRequest: RequestHandler) {
  const server = http.createServer((request, response) => {
    void serveRequest(request, response, handleRequest);
  });
  const { host, close } = await listenOnLoopback(server);
  return { url: `http://${host}`, close, [Symbol.asyncDispose]: close };
}

export async function serveRequest(
  request: http.IncomingMessage | http2.Http2ServerRequest,
  response: http.ServerResponse | http2.Http2ServerResponse,
  handleRequest: RequestHandler,
) {
  const { method = '', url: path = '', headers } = request;
  const result = await handleRequest({ method, path, headers, body: await text(request) });
  if (result === 'no_response') {
    return;
  }
  const { body = '' } = result;
  response.statusCode = result.status;
  for (const [name, value] of Object.entries(result.headers ?? {})) {
    response.setHeader(name, value);
  }
  response.end(typeof body === 'string' ? body : JSON.stringify(body));
}
