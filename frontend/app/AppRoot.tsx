import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { colors, MAX_CONTENT_WIDTH } from '../src/components/tokens';
import { ServicesContext, type AppConfiguration } from '../src/data/services';
import { BackgroundTasks } from './BackgroundTasks';
import { CrashBoundary } from './CrashBoundary';
import { Navigation } from './navigation/Navigation';
import { useStartup } from './useStartup';

function StartedApp(configuration: AppConfiguration) {
  const services = useStartup(configuration);
  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <QueryClientProvider client={services.queryClient}>
          <BackgroundTasks />
          <Navigation />
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

export function AppRoot(configuration: AppConfiguration) {
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.column}>
        <KeyboardProvider>
          <CrashBoundary>
            <StartedApp {...configuration} />
          </CrashBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', overflow: 'hidden' },
});
