export type ChatRoutes = {
  Chat: { matchId: string };
};
