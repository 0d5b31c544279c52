import { startDoubleTapGuard } from '../components/DoubleTapGuardHost';
import { useSyncState } from '../hooks/useSyncStatus';
import FirstSyncScreen from '../screens/auth/FirstSyncScreen';
import { anomalyRoutes } from './routes/anomalyRoutes';
import { authRoutes } from './routes/authRoutes';
import { cleaningRoutes } from './routes/cleaningRoutes';
import { coolingRoutes } from './routes/coolingRoutes';
import { homeRoutes } from './routes/homeRoutes';
import { oilRoutes } from './routes/oilRoutes';
import { reportRoutes } from './routes/reportRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { temperatureRoutes } from './routes/temperatureRoutes';
import { traceabilityRoutes } from './routes/traceabilityRoutes';
import { renderScreenLayout } from './ScreenVisibility';
import { Stack } from './Stack';
import TabNavigator from './TabNavigator';
import { useNotificationNavigation } from './useNotificationNavigation';

const SCREEN_OPTIONS = { headerShown: false };
const SCREEN_LISTENERS = { focus: startDoubleTapGuard };

function SignedInNavigator() {
  const hasSynced = useSyncState(state => state.lastSyncAt !== null);
  useNotificationNavigation(hasSynced);
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      screenListeners={SCREEN_LISTENERS}
    >
      {hasSynced ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {homeRoutes}
          {temperatureRoutes}
          {coolingRoutes}
          {oilRoutes}
          {cleaningRoutes}
          {traceabilityRoutes}
          {anomalyRoutes}
          {reportRoutes}
          {settingsRoutes}
        </>
      ) : (
        <Stack.Screen name="FirstSync" component={FirstSyncScreen} />
      )}
    </Stack.Navigator>
  );
}

export default function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  return isSignedIn ? (
    <SignedInNavigator />
  ) : (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>{authRoutes}</Stack.Navigator>
  );
}
