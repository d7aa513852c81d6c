export type TabRoutes = {
  Ledger: undefined;
  Unclaimed: undefined;
  Settings: undefined;
};
