export type DateRoutes = {
  DatePlanner: { matchId: string; partnerId: string };
};
