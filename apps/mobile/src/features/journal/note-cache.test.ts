import { QueryClient } from '@tanstack/react-query';
import {
  addNoteToCache,
  getNotesQueryKey,
  listCachedNotes,
  removeNoteFromCache,
  type JournalNote,
  type NotePages,
} from './note-cache.ts';

const MATCH_ID = 'match-1';
const NOTE: JournalNote = {
  id: 'note-1',
  matchId: MATCH_ID,
  partnerName: 'Ben',
  title: 'First date',
  body: '',
  createdAt: '2027-01-01T10:00:00.000Z',
  updatedAt: '2027-01-01T10:00:00.000Z',
};
const EDITED_NOTE = { ...NOTE, title: 'Edited', updatedAt: '2027-01-02T10:00:00.000Z' };

const queryClient = new QueryClient();
afterEach(() => queryClient.clear());

function setCachedList(items: JournalNote[], matchId?: string) {
  queryClient.setQueryData<NotePages>(getNotesQueryKey(matchId), {
    pages: [{ items, nextCursor: null }],
    pageParams: [undefined],
  });
}

function getCachedList(matchId?: string) {
  return queryClient.getQueryData<NotePages>(getNotesQueryKey(matchId))?.pages[0]?.items;
}

test('lists the latest version of a note that two lists hold', () => {
  setCachedList([EDITED_NOTE]);
  setCachedList([NOTE], MATCH_ID);

  expect(listCachedNotes(queryClient)).toEqual([EDITED_NOTE]);
});

test('an edit replaces the note in both of its lists', () => {
  setCachedList([NOTE]);
  setCachedList([NOTE], MATCH_ID);

  addNoteToCache(queryClient, EDITED_NOTE);

  expect([getCachedList(), getCachedList(MATCH_ID)]).toEqual([[EDITED_NOTE], [EDITED_NOTE]]);
});

test("a new note is not added to another match's list", () => {
  setCachedList([], 'match-2');

  addNoteToCache(queryClient, NOTE);

  expect(getCachedList('match-2')).toEqual([]);
});

test('a deletion removes the note from every list', () => {
  setCachedList([NOTE]);
  setCachedList([NOTE], MATCH_ID);

  removeNoteFromCache(queryClient, NOTE.id);

  expect(listCachedNotes(queryClient)).toEqual([]);
});
