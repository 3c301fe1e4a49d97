import type { Clock } from '../clock.ts';
import type { Database } from '../database/database.ts';
import type { FileStorage } from '../providers/file-storage/file-storage.ts';

/** Operator commands connect as the database's owner, so no row-level policy applies. */
export interface AdminContext {
  database: Database;
  fileStorage: FileStorage;
  clock: Clock;
  output: Pick<Console, 'log' | 'table'>;
}
