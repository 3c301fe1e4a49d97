export type JournalRoutes = {
  Journal: { matchId?: string };
};
