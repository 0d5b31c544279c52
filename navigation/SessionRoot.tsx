import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { AppServices } from '../bootstrap/createAppServices';
import ErrorState from '../components/ErrorState';
import Screen from '../components/Screen';
import { ServicesContext } from '../hooks/useServices';
import { colors } from '../theme/tokens';
import RootNavigator from './RootNavigator';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background, primary: colors.primary },
};

/** Provides the services and mounts a new navigation tree for each session. */
export default function SessionRoot({ services }: { services: AppServices }) {
  const session = useStore(services.session.store);
  const user = session.status === 'signedIn' ? session.userServices : null;
  const contextValue = useMemo(() => ({ app: services, user }), [services, user]);
  const isLoading = session.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      services.device.hideSplash();
    }
  }, [isLoading, services]);

  if (isLoading) {
    return null;
  }
  if (session.status === 'error') {
    return (
      <Screen>
        <ErrorState error={session.error} onRetry={() => services.session.restoreSession()} />
      </Screen>
    );
  }
  return (
    <ServicesContext value={contextValue}>
      <NavigationContainer
        key={user?.userId}
        theme={NAVIGATION_THEME}
        documentTitle={{ enabled: false }}
      >
        <RootNavigator isSignedIn={user !== null} />
      </NavigationContainer>
    </ServicesContext>
  );
}
