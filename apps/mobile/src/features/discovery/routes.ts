export type DiscoveryRoutes = {
  ProfileDetail: { userId: string };
  Filters: undefined;
  LikedYou: undefined;
};
