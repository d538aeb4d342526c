import './i18n';

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppConfig } from '@config/appConfig';
import type { Platform } from '@platform';
import { ToastHost } from '@shared/components';
import { PlatformContext } from '@shared/hooks';
import { PreferencesProvider } from '@shared/preferences';
import { ServicesProvider } from '@shared/services';

import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './providers/ErrorBoundary';
import { NavigationProvider } from './providers/NavigationProvider';
import { ThemeProvider } from './providers/ThemeProvider';
import { getServices } from './services';

interface AppProps {
  platform: Platform;
  config: AppConfig;
}

export function App({ platform, config }: AppProps): ReactElement {
  return (
    <PlatformContext value={platform}>
      <ServicesProvider services={getServices(platform, config)}>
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
      </ServicesProvider>
    </PlatformContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
