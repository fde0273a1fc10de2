import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { QuestionHost, showProblem, ToastHost } from './components';
import { RootGate } from './navigation/RootGate';
import { KeyboardProvider } from './platform/keyboard';
import { restoreAppearance, ThemeRoot } from './theme';

restoreAppearance().catch(showProblem);

// The API client says "Needs a connection" itself, so calls are never paused or silently repeated.
const serverCalls = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

export function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={serverCalls}>
            <ThemeRoot>
              <StatusBar style="auto" />
              <RootGate />
              <ToastHost />
              <QuestionHost />
            </ThemeRoot>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
