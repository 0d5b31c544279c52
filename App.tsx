import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppServices } from './bootstrap/createAppServices';
import { DateTimePickerContext } from './components/DateTimeField';
import DoubleTapGuardHost from './components/DoubleTapGuardHost';
import ErrorBoundary from './components/ErrorBoundary';
import ToastHost from './components/ToastHost';
import SessionRoot from './navigation/SessionRoot';

function createQueryClient(): QueryClient {
  // Most queries read the phone's storage, so none may wait for a connection.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 60_000,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export default function App({ services }: { services: AppServices }) {
  const { device } = services;
  const [queryClient] = useState(createQueryClient);

  function handleRenderError(error: Error): void {
    device.crashReports.reportError(error);
    device.hideSplash();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <ErrorBoundary onError={handleRenderError}>
          <QueryClientProvider client={queryClient}>
            <DateTimePickerContext value={device.DateTimePicker}>
              <SessionRoot services={services} />
            </DateTimePickerContext>
          </QueryClientProvider>
        </ErrorBoundary>
        <DoubleTapGuardHost />
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
