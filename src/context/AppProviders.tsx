import type {PropsWithChildren} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {CrashBoundary} from '../components/states/CrashBoundary';
import {DialogHost} from '../components/ui/DialogHost';
import {ToastHost} from '../components/ui/ToastHost';
import type {Services} from '../services/types';
import {useSessionStore} from '../stores/sessionStore';
import {QueryProvider} from './QueryProvider';
import {ServicesContext} from './ServicesContext';
import {ThemeProvider} from './ThemeContext';

export function AppProviders({services, children}: PropsWithChildren<{services: Services}>) {
  const userId = useSessionStore(state => state.session?.userId);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <QueryProvider key={userId} userId={userId}>
                <CrashBoundary>{children}</CrashBoundary>
              </QueryProvider>
              <DialogHost />
              <ToastHost />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
