export type SafetyRoutes = {
  Report: { userId: string; name: string; matchId?: string; messageId?: string };
};
