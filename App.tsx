import './global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/ToastHost';
import { useSettingsStore } from '@/features/settings/settings-store';
import { FatalErrorScreen } from '@/features/startup/FatalErrorScreen';
import { StartupGate } from '@/features/startup/StartupGate';
import { createQueryClient } from '@/lib/query-client';
import { ServicesContext } from '@/lib/use-services';
import { AppNavigation } from '@/navigation/AppNavigation';
import { ThemeProvider } from '@/theme/ThemeProvider';
import type { Services } from '@/types/services';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const appearance = useSettingsStore((settings) => settings.appearance);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider appearance={appearance}>
                <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                  <StartupGate>
                    <AppNavigation />
                  </StartupGate>
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return <FatalErrorScreen cause="crash" onRetry={resetErrorBoundary} />;
}
