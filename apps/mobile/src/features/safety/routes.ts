export type SafetyRoutes = {
  Report: { userId: string; name: string; messageId?: string };
};
