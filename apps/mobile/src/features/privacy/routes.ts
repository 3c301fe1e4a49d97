export type PrivacyRoutes = {
  Privacy: undefined;
};
