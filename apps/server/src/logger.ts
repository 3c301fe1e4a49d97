import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** An allowlist: pg attaches row values to an error as `detail`, and HTTP clients attach headers. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { name: typeof error };
  }
  const code = 'code' in error ? error.code : undefined;
  return { name: error.name, code, message: error.message, stack: error.stack };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  // Fastify logs under `err` and `req`. A request's URL can hold ids and a signature.
  const serializers = { error: serializeError, err: serializeError, req: () => undefined };
  return pino({ level, serializers }, destination);
}
