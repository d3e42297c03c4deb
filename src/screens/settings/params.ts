export type SettingsParams = {
  Settings: undefined;
  Credits: undefined;
  Ledger: undefined;
  Referrals: undefined;
  Notifications: undefined;
};
