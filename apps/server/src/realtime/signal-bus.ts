import { once } from 'node:events';
import { setImmediate, setTimeout } from 'node:timers/promises';
import type { Signal } from '@overlap/domain';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

const CHANNEL = 'overlap_signals';
// A NOTIFY payload holds 8,000 bytes, and a signal takes fewer than 150.
const MAX_BATCH_SIZE = 50;
const RECONNECT_DELAY_MS = 500;

/** `close_sockets` closes those of one session, or all of the member's without `sessionId`. */
export type ServerSignal = Signal | { type: 'close_sockets'; sessionId?: string };

export interface AddressedSignal {
  userId: string;
  signal: ServerSignal;
}

export interface SignalListener {
  onSignal: (addressedSignal: AddressedSignal) => void;
  /** Called when the LISTEN connection is lost. Signals are missed until it is restored. */
  onInterrupt: () => void;
}

/** Carries signals between server processes through LISTEN/NOTIFY, at most once. */
export interface SignalBus {
  publish: (signals: AddressedSignal[]) => void;
  /** Resolves once listening, and reconnects until `close`. Call it once. */
  listen: (listener: SignalListener) => Promise<void>;
  isListening: () => boolean;
  close: () => Promise<void>;
}

export function createSignalBus(pool: Pool, logger: Logger): SignalBus {
  const closeController = new AbortController();
  const abortOptions = { signal: closeController.signal };
  const pendingSignals: AddressedSignal[] = [];
  let activeFlush: Promise<void> | undefined;
  let isListening = false;

  // NOTIFY inside each transaction would serialize all commits, so signals follow in batches.
  async function flushSignals(): Promise<void> {
    await setImmediate();
    while (pendingSignals.length > 0) {
      const payload = JSON.stringify(pendingSignals.splice(0, MAX_BATCH_SIZE));
      await pool
        .query('select pg_notify($1, $2)', [CHANNEL, payload])
        .catch((error: unknown) => logger.warn({ error }, 'signal batch was dropped'));
    }
    activeFlush = undefined;
  }

  async function listenUntilDisconnected(
    listener: SignalListener,
    onListening: () => void,
  ): Promise<void> {
    const client = await pool.connect();
    try {
      client.on('notification', ({ payload = '[]' }) => {
        (JSON.parse(payload) as AddressedSignal[]).forEach(listener.onSignal);
      });
      await client.query(`listen ${CHANNEL}`);
      isListening = true;
      onListening();
      await once(client, 'end', abortOptions);
    } finally {
      isListening = false;
      client.release(true);
      listener.onInterrupt();
    }
  }

  async function listenUntilClosed(
    listener: SignalListener,
    onListening: () => void,
  ): Promise<void> {
    while (!closeController.signal.aborted) {
      try {
        await listenUntilDisconnected(listener, onListening);
      } catch (error) {
        if (!closeController.signal.aborted) {
          logger.warn({ error }, 'signal listener is reconnecting');
          await setTimeout(RECONNECT_DELAY_MS);
        }
      }
    }
  }

  return {
    publish(signals) {
      for (const signal of signals) {
        pendingSignals.push(signal);
        activeFlush ??= flushSignals();
      }
    },
    listen: (listener) => new Promise((resolve) => void listenUntilClosed(listener, resolve)),
    isListening: () => isListening,
    async close() {
      closeController.abort();
      await activeFlush;
    },
  };
}
