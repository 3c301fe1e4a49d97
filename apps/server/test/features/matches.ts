import { runSystemTransaction } from '../../src/database/transaction.ts';
import { endAllMatches } from '../../src/features/matches/index.ts';
import type { TestServer } from '../test-server.ts';

/** Ends the member's matches as a ban does, without changing their status. */
export function endMatches(server: TestServer, member: { id: string }): Promise<void> {
  return runSystemTransaction(server.dependencies, (context) =>
    endAllMatches(context, member.id, 'ban'),
  );
}
