export type SettingsParamList = {
  Settings: undefined;
  CalendarSettings: undefined;
  Team: undefined;
  SyncQueue: undefined;
};

export const settingsRoutes = <></>;
