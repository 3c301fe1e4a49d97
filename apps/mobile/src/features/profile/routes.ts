export type ProfileRoutes = {
  EditProfile: undefined;
};
