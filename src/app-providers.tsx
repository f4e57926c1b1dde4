import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { ApplicationContext, createApplication } from './application/application';
import type { Services } from './infrastructure/services';
import { ErrorBoundary } from './shared/layout/error-boundary';
import { type NativeViews, NativeViewsContext } from './shared/native-views';
import { ThemeProvider } from './shared/theme/theme';

export interface AppDependencies {
  services: Services;
  nativeViews: NativeViews;
}

export function AppProviders({ services, nativeViews, children }: PropsWithChildren<AppDependencies>): ReactElement {
  const [application] = useState(() => createApplication(services));
  return (
    <ApplicationContext value={application}>
      <NativeViewsContext value={nativeViews}>
        <ThemeProvider>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ErrorBoundary>{children}</ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </NativeViewsContext>
    </ApplicationContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
