import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { IncomingFileListener } from './components/install/IncomingFileListener';
import { ErrorBoundary } from './components/root/ErrorBoundary';
import { LocaleProvider } from './components/root/LocaleProvider';
import { QueryProvider } from './components/root/QueryProvider';
import { ThemeProvider } from './components/root/ThemeProvider';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <IncomingFileListener />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryProvider>
          <LocaleProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </ThemeProvider>
          </LocaleProvider>
        </QueryProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
