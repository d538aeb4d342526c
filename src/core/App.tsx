import './i18n';

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Platform } from '@platform';
import { ToastHost } from '@shared/components';
import { PlatformContext } from '@shared/hooks';
import { PreferencesProvider } from '@shared/preferences';

import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './providers/ErrorBoundary';
import { NavigationProvider } from './providers/NavigationProvider';
import { ThemeProvider } from './providers/ThemeProvider';

interface AppProps {
  platform: Platform;
  config: { defaultServerUrl: string; allowsInsecureServer: boolean };
}

export function App({ platform }: AppProps): ReactElement {
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PreferencesProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <NavigationProvider>
                    <RootNavigator />
                  </NavigationProvider>
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
