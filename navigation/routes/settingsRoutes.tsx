import AccountDeletionScreen from '../../screens/account/AccountDeletionScreen';
import AccountScreen from '../../screens/account/AccountScreen';
import DisplayNameFormScreen from '../../screens/account/DisplayNameFormScreen';
import PasswordFormScreen from '../../screens/account/PasswordFormScreen';
import CalendarSettingsScreen from '../../screens/calendar/CalendarSettingsScreen';
import ClosureFormScreen from '../../screens/calendar/ClosureFormScreen';
import ClosureListScreen from '../../screens/calendar/ClosureListScreen';
import NotificationSettingsScreen from '../../screens/notifications/NotificationSettingsScreen';
import EstablishmentScreen from '../../screens/settings/EstablishmentScreen';
import LimitsScreen from '../../screens/settings/LimitsScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';
import SyncQueueScreen from '../../screens/settings/SyncQueueScreen';
import MemberScreen from '../../screens/team/MemberScreen';
import TeamScreen from '../../screens/team/TeamScreen';
import { Stack } from '../Stack';

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="EstablishmentSettings" component={EstablishmentScreen} />
    <Stack.Screen name="LimitSettings" component={LimitsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
    <Stack.Screen name="CalendarSettings" component={CalendarSettingsScreen} />
    <Stack.Screen name="ClosureList" component={ClosureListScreen} />
    <Stack.Screen name="ClosureForm" component={ClosureFormScreen} />
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="Member" component={MemberScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="DisplayNameForm" component={DisplayNameFormScreen} />
    <Stack.Screen name="PasswordForm" component={PasswordFormScreen} />
    <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
  </>
);
