export type SettingsParams = {
  Settings: undefined;
  Workspaces: { invitee?: string } | undefined;
  WorkspaceDetails: undefined;
  Members: undefined;
  Credits: undefined;
  Ledger: undefined;
  ApiKeys: undefined;
  Security: undefined;
  NotificationSettings: undefined;
  ExportData: undefined;
  DeleteWorkspace: undefined;
  DeleteAccount: undefined;
  Notifications: undefined;
  Referrals: undefined;
};
