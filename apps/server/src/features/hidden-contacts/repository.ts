import type { Insertable } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { executePageQuery, type Page, type PageQuery } from '../../database/pagination.ts';
import type { HiddenContacts } from '../../database/schema.generated.ts';
import type { HiddenContact } from './schemas.ts';

const CONTACT_COLUMNS = ['id', 'kind', 'hint', 'label', 'createdAt'] as const;

/** A repeated identifier keeps its entry, and its label unless a new one is given. */
export function upsertHiddenContact(
  transaction: Transaction,
  contact: Insertable<HiddenContacts>,
): Promise<HiddenContact> {
  return transaction
    .insertInto('hiddenContacts')
    .values(contact)
    .onConflict((conflict) =>
      conflict.columns(['identifierHash', 'userId']).doUpdateSet((expression) => ({
        label: contact.label || expression.ref('hiddenContacts.label'),
      })),
    )
    .returning(CONTACT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function countHiddenContacts(
  transaction: Transaction,
  userId: string,
): Promise<number> {
  const { contactCount } = await transaction
    .selectFrom('hiddenContacts')
    .select((expression) => expression.fn.countAll().as('contactCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return Number(contactCount);
}

export function listHiddenContacts(
  transaction: Transaction,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<HiddenContact>> {
  return executePageQuery(
    transaction.selectFrom('hiddenContacts').select(CONTACT_COLUMNS).where('userId', '=', userId),
    { timeColumn: 'createdAt', idColumn: 'id', direction: 'desc' },
    pageQuery,
  );
}

export async function deleteHiddenContact(
  transaction: Transaction,
  userId: string,
  contactId: string,
): Promise<void> {
  await transaction
    .deleteFrom('hiddenContacts')
    .where((expression) => expression.and({ userId, id: contactId }))
    .execute();
}
