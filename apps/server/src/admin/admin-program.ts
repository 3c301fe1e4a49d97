import { Command } from 'commander';
import { registerAdCommands } from '../features/ads/index.ts';
import { registerRoleCommands } from '../features/auth/index.ts';
import { registerTelemetryCommands } from '../features/telemetry/index.ts';
import type { AdminContext } from './admin-context.ts';

/** A command reports failure by throwing. The entry point prints the error's message. */
export function createAdminProgram(context: AdminContext): Command {
  const program = new Command('npm run admin --').exitOverride();
  registerRoleCommands(program, context);
  registerAdCommands(program, context);
  registerTelemetryCommands(program, context);
  return program;
}
