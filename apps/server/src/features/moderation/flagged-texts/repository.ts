import { sql, type Selectable } from 'kysely';
import type { Transaction } from '../../../database/database.ts';
import type { FlaggedTexts, FlaggedTextState } from '../../../database/schema.generated.ts';
import type { MessageCategory } from '../../text-classification/index.ts';
import type { EvidenceMessage } from '../evidence-schemas.ts';

export type FlaggedText = Selectable<FlaggedTexts> & { categories: MessageCategory[] };

export function getFlaggedText(
  transaction: Transaction,
  flaggedTextId: string,
): Promise<FlaggedText> {
  return transaction
    .selectFrom('flaggedTexts')
    .selectAll()
    .where('id', '=', flaggedTextId)
    .$narrowType<{ categories: MessageCategory[] }>()
    .executeTakeFirstOrThrow();
}

export async function listSurroundingMessages(
  transaction: Transaction,
  flaggedTextId: string,
): Promise<EvidenceMessage[]> {
  const { rows } = await sql<EvidenceMessage>`
    select * from list_surrounding_messages(${flaggedTextId}) order by sequence
  `.execute(transaction);
  return rows;
}

export async function updateFlaggedTextState(
  transaction: Transaction,
  flaggedTextId: string,
  state: FlaggedTextState,
): Promise<void> {
  await transaction
    .updateTable('flaggedTexts')
    .set({ state })
    .where('id', '=', flaggedTextId)
    .execute();
}

export async function removeProfileText(
  transaction: Transaction,
  flaggedTextId: string,
): Promise<void> {
  await sql`select remove_profile_text(${flaggedTextId})`.execute(transaction);
}
