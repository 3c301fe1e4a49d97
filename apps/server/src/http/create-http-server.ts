import helmet from '@fastify/helmet';
import { fastify, LogController, type FastifyBaseLogger } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from './api-error.ts';
import { sendClientError, sendError } from './error-handler.ts';
import type { App } from './route-types.ts';

const MAX_BODY_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

declare module 'fastify' {
  interface FastifyInstance {
    isShuttingDown: boolean;
  }
}

/** Creates the server with the behaviour that every route shares, and no routes. */
export async function createHttpServer(dependencies: Dependencies): Promise<App> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = fastify({
    https: dependencies.settings.tls ?? null,
    loggerInstance,
    // The default request log holds URLs and IP addresses.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: dependencies.settings.trustedProxies,
    frameworkErrors: sendError,
    clientErrorHandler: sendClientError,
    // Fastify's own 503 lacks the API's error shape, and the request can still be served.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.decorate('dependencies', dependencies);
  app.decorate('isShuttingDown', false);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError(404, 'not_found', `no ${request.method} route matches the path`);
  });
  await app.register(helmet);

  app.addHook('onSend', (_request, reply, payload, done) => {
    if (payload === undefined && reply.statusCode === 200) {
      reply.code(204);
    }
    if (!reply.hasHeader('cache-control')) {
      reply.header('cache-control', 'no-store');
    }
    // `close` would otherwise wait for the keep-alive timeout of each connection that was busy.
    if (app.isShuttingDown) {
      reply.header('connection', 'close');
    }
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    const entry = { method, route: routeOptions.url, statusCode: reply.statusCode, durationMs };
    request.log.info(entry, 'request completed');
    done();
  });
  return app;
}
