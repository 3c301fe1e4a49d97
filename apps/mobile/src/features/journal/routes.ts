export type JournalRoutes = {
  Journal: { matchId?: string };
  /** An unused `noteId` opens a new note. `matchId` is null once the other member is purged. */
  NoteEditor: { noteId: string; matchId: string | null };
};
