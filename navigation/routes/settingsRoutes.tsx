import SettingsScreen from '../../screens/settings/SettingsScreen';
import { Stack } from '../Stack';

export type SettingsParamList = {
  Settings: undefined;
  CalendarSettings: undefined;
  Team: undefined;
  SyncQueue: undefined;
};

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </>
);
