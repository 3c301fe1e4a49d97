export type AccountRoutes = {
  DeleteAccount: undefined;
  ExportData: undefined;
};
