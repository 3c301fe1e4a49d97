export type MatchRoutes = {
  FormerMatches: undefined;
  BlockedMembers: undefined;
};
