import { createAdminProgram } from '../src/admin/admin-program.ts';
import type { TestServer } from './test-server.ts';

/** Runs an operator command, and returns the text and the table rows that it printed. */
export async function runAdminCommand(server: TestServer, ...commandArguments: string[]) {
  const lines: string[] = [];
  const rows: Record<string, unknown>[] = [];
  const program = createAdminProgram({
    database: server.database,
    fileStorage: server.dependencies.providers.fileStorage,
    clock: server.clock,
    output: { log: (line) => lines.push(line), table: (tableRows) => rows.push(...tableRows) },
  });
  for (const command of program.commands) {
    command.configureOutput({ writeErr: (line) => lines.push(line) });
  }
  await program.parseAsync(commandArguments, { from: 'user' });
  return { text: lines.join('\n'), rows };
}
