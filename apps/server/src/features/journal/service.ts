import { MAX_JOURNAL_NOTE_COUNT } from '@overlap/domain';
import { lockUserRow } from '../../database/locks.ts';
import type { Page, PageQuery } from '../../database/pagination.ts';
import { ApiError, NotFoundError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { loadMemberSummaries } from '../profiles/index.ts';
import {
  countNotes,
  insertNote,
  isMatchMember,
  listNoteRows,
  listPartners,
  updateNote,
  type NoteRow,
} from './repository.ts';
import type { JournalNote, JournalNoteRequest } from './schemas.ts';

type PartnerNames = Map<string | null, string | undefined>;

/** Loads names by match id. An ended match must not disclose a later change of name. */
async function loadPartnerNames(context: RequestContext, rows: NoteRow[]): Promise<PartnerNames> {
  const matchIds = rows.flatMap(({ matchId }) => matchId ?? []);
  const partners = await listPartners(context, matchIds);
  const partnerIds = partners.map(({ partnerId }) => partnerId);
  const summaries = await loadMemberSummaries(context, partnerIds);
  return new Map(
    partners.map(({ matchId, partnerId, matchEndedAt, formerPartnerName }) => [
      matchId,
      matchEndedAt ? formerPartnerName : summaries.get(partnerId)?.name,
    ]),
  );
}

function buildNote(row: NoteRow, partnerNames: PartnerNames): JournalNote {
  const { id, matchId, title, body, createdAt, updatedAt } = row;
  const partnerName = partnerNames.get(matchId) ?? null;
  return { id, matchId, partnerName, title, body, createdAt, updatedAt };
}

async function assertMatchMember(context: RequestContext, matchId: string): Promise<void> {
  if (!(await isMatchMember(context, matchId))) {
    throw new NotFoundError('matchId', matchId);
  }
}

async function createNote(
  context: RequestContext,
  noteId: string,
  note: JournalNoteRequest,
): Promise<NoteRow> {
  if (note.matchId) {
    await assertMatchMember(context, note.matchId);
  }
  const noteCount = await countNotes(context);
  if (noteCount >= MAX_JOURNAL_NOTE_COUNT) {
    throw new ApiError(
      409,
      'journal_note_limit_reached',
      `noteCount ${noteCount} has reached the limit of ${MAX_JOURNAL_NOTE_COUNT}`,
    );
  }
  return insertNote(context, noteId, note);
}

/** Updates the note or creates it, so an edit is kept even if another device deleted the note. */
export async function saveNote(
  context: RequestContext,
  noteId: string,
  note: JournalNoteRequest,
): Promise<JournalNote> {
  // Lock first, or a concurrent save could insert the same id or exceed the note limit.
  await lockUserRow(context.transaction, context.userId);
  const row =
    (await updateNote(context, noteId, note)) ?? (await createNote(context, noteId, note));
  return buildNote(row, await loadPartnerNames(context, [row]));
}

/** Lists the notes of `matchId`, or all of the member's without it. */
export async function listNotes(
  context: RequestContext,
  pageQuery: PageQuery,
  matchId?: string,
): Promise<Page<JournalNote>> {
  if (matchId) {
    await assertMatchMember(context, matchId);
  }
  const { items, nextCursor } = await listNoteRows(context, pageQuery, matchId);
  const partnerNames = await loadPartnerNames(context, items);
  return { items: items.map((row) => buildNote(row, partnerNames)), nextCursor };
}
