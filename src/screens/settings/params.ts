export type SettingsParams = {
  Settings: undefined;
  Credits: undefined;
  Referrals: undefined;
  Notifications: undefined;
};
