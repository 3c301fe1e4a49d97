export type ModerationRoutes = {
  ModerationQueue: undefined;
};
