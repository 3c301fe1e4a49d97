import type { Command } from 'commander';
import type { AdminContext } from '../../admin/admin-context.ts';

export function registerAdCommands(_program: Command, _context: AdminContext): void {}
