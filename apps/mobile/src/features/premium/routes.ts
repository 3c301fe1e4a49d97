export type PremiumRoutes = {
  Premium: undefined;
};
