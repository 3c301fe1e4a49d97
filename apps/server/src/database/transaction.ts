import { sql } from 'kysely';
import type { Dependencies, Providers, Settings } from '../dependencies.ts';
import type { AddressedSignal, ServerSignal } from '../realtime/signal-bus.ts';
import type { Transaction } from './database.ts';

export type DatabaseRole = 'overlap_member' | 'overlap_moderator' | 'overlap_system';

export interface TransactionContext {
  transaction: Transaction;
  currentTime: Date;
  settings: Settings;
  providers: Providers;
  /** Sends `signal` to the member's sockets once the transaction commits. */
  queueSignal: (userId: string, signal: ServerSignal) => void;
}

/** Runs `operation` in one transaction under `role`, with `authId` as the policies' subject. */
export async function runTransaction<Result>(
  dependencies: Dependencies,
  { role, authId }: { role: DatabaseRole; authId: string },
  operation: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const { database, clock, settings, providers, signalBus } = dependencies;
  const queuedSignals: AddressedSignal[] = [];
  const result = await database.transaction().execute(async (transaction) => {
    await sql`
      select set_config('role', ${role}, true), set_config('app.auth_id', ${authId}, true)
    `.execute(transaction);
    return operation({
      transaction,
      currentTime: clock.getCurrentTime(),
      settings,
      providers,
      queueSignal: (userId, signal) => queuedSignals.push({ userId, signal }),
    });
  });
  signalBus.publish(queuedSignals);
  return result;
}

/** For work without a signed-in member: sign-in, jobs and store notifications. */
export function runSystemTransaction<Result>(
  dependencies: Dependencies,
  operation: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return runTransaction(dependencies, { role: 'overlap_system', authId: '' }, operation);
}
