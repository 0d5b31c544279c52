import NotificationSettingsScreen from '../../screens/notifications/NotificationSettingsScreen';
import { Stack } from '../Stack';

export type HomeParamList = {
  Summary: undefined;
  NotificationSettings: undefined;
};

export const homeRoutes = (
  <>
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </>
);
