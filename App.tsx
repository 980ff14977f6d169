import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { queryClient } from './src/api/cache';
import { connectTo } from './src/api/connection';
import { restoreSession, session } from './src/api/session';
import { DialogHost, Mirrored, ToastHost } from './src/components';
import { restoreLanguage } from './src/i18n/language';
import { useIncomingLinks } from './src/navigation/links';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RecoveryScreen } from './src/screens/auth/StoppedScreens';
import {
  DeviceContext,
  type Device,
  type PushTokenSource,
} from './src/utils/device';

interface AppProps {
  /** The API's address. */
  apiUrl: string;
  device: Device;
  /** Leave it out until there is a push service. */
  pushTokenSource?: PushTokenSource;
}

export default function App({ apiUrl, device, pushTokenSource }: AppProps) {
  const [restored, setRestored] = useState(false);
  const userId = session.useValue()?.userId;
  useIncomingLinks();

  useEffect(() => {
    connectTo(apiUrl);
    // Storage that cannot be read leaves the app on sign-in, not on a blank screen.
    Promise.allSettled([restoreLanguage(device.locale), restoreSession()]).then(
      () => setRestored(true),
    );
  }, [apiUrl, device.locale]);

  return (
    restored && (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <QueryClientProvider client={queryClient}>
            <DeviceContext value={device}>
              <StatusBar barStyle="light-content" />
              <Mirrored>
                {/* Keyed, so that no screen, sheet or dialog outlives the account that opened it. */}
                <ErrorBoundary key={userId} FallbackComponent={RecoveryScreen}>
                  <RootNavigator pushTokenSource={pushTokenSource} />
                  <DialogHost />
                </ErrorBoundary>
                <ToastHost />
              </Mirrored>
            </DeviceContext>
          </QueryClientProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    )
  );
}
