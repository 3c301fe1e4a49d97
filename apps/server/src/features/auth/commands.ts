import type { Command } from 'commander';
import type { AdminContext } from '../../admin/admin-context.ts';
import type { UserRole } from '../../database/schema.generated.ts';
import { requireIdentifier } from './identifiers.ts';
import { findUserByIdentifier, updateUserRole } from './user-repository.ts';

async function assignRole(
  { database, output }: AdminContext,
  identifier: string,
  role: UserRole,
): Promise<void> {
  const user = await findUserByIdentifier(database, requireIdentifier({ identifier }));
  if (!user) {
    throw new Error(`identifier ${identifier} has no account; its owner must sign in once`);
  }
  await updateUserRole(database, user.id, role);
  output.log(`User ${user.id} now has role ${role}.`);
}

export function registerRoleCommands(program: Command, context: AdminContext): void {
  program
    .command('grant-moderator <identifier>')
    .description('give the account with this email address or phone number the moderator role')
    .action((identifier: string) => assignRole(context, identifier, 'moderator'));
  program
    .command('revoke-moderator <identifier>')
    .description('return the account to the member role')
    .action((identifier: string) => assignRole(context, identifier, 'member'));
}
