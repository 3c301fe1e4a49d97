export type TrustRoutes = {
  Trust: undefined;
  Verification: undefined;
};
