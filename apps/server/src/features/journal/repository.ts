import type { JournalNoteInput } from '@overlap/domain';
import { sql, type Selectable } from 'kysely';
import { executePageQuery, type Page, type PageQuery } from '../../database/pagination.ts';
import type { JournalNotes, MatchMembers } from '../../database/schema.generated.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { buildOwnSideFilter } from '../matches/index.ts';
import type { JournalNoteRequest } from './schemas.ts';

export type NoteRow = Selectable<JournalNotes>;
type PartnerRow = Pick<
  Selectable<MatchMembers>,
  'matchId' | 'partnerId' | 'matchEndedAt' | 'formerPartnerName'
>;

export async function countNotes({ transaction, userId }: RequestContext): Promise<number> {
  const { noteCount } = await transaction
    .selectFrom('journalNotes')
    .select(sql<number>`count(*)::integer`.as('noteCount'))
    .where('ownerId', '=', userId)
    .executeTakeFirstOrThrow();
  return noteCount;
}

export function insertNote(
  { transaction, userId, currentTime }: RequestContext,
  noteId: string,
  note: JournalNoteRequest,
): Promise<NoteRow> {
  return transaction
    .insertInto('journalNotes')
    .values({
      ...note,
      id: noteId,
      ownerId: userId,
      createdAt: currentTime,
      updatedAt: currentTime,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns undefined if the member has no note with `noteId`. */
export function updateNote(
  { transaction, userId, currentTime }: RequestContext,
  noteId: string,
  { title, body }: JournalNoteInput,
): Promise<NoteRow | undefined> {
  return transaction
    .updateTable('journalNotes')
    .set({ title, body, updatedAt: currentTime })
    .where('ownerId', '=', userId)
    .where('id', '=', noteId)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteNote(
  { transaction, userId }: RequestContext,
  noteId: string,
): Promise<void> {
  await transaction
    .deleteFrom('journalNotes')
    .where('ownerId', '=', userId)
    .where('id', '=', noteId)
    .execute();
}

/** Lists the notes of `matchId`, or all of the member's without it, newest first. */
export function listNoteRows(
  { transaction, userId }: RequestContext,
  pageQuery: PageQuery,
  matchId?: string,
): Promise<Page<NoteRow>> {
  const query = transaction.selectFrom('journalNotes').selectAll().where('ownerId', '=', userId);
  return executePageQuery(
    matchId ? query.where('matchId', '=', matchId) : query,
    { timeColumn: 'createdAt', idColumn: 'id', direction: 'desc' },
    pageQuery,
  );
}

/** Whether the member belongs to the match, active or ended. */
export async function isMatchMember(
  { transaction, userId }: RequestContext,
  matchId: string,
): Promise<boolean> {
  const row = await transaction
    .selectFrom('matchMembers')
    .select('matchId')
    .where((expression) => expression.and({ matchId, userId }))
    .executeTakeFirst();
  return row !== undefined;
}

export function listPartners(
  { transaction, userId }: RequestContext,
  matchIds: string[],
): Promise<PartnerRow[]> {
  return transaction
    .selectFrom('matchMembers')
    .select(['matchId', 'partnerId', 'matchEndedAt', 'formerPartnerName'])
    .where(buildOwnSideFilter(userId, matchIds))
    .execute();
}
