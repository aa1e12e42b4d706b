import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { View, useColorScheme } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DialogHost, ToastHost, layout } from '@/components/main/shared';
import { PaletteContext } from '@/hooks/usePalette';
import { PALETTES } from '@/utils/palette';
import { AppNavigator } from './AppNavigator';
import { CrashGuard } from './CrashGuard';
import type { Runtime } from './runtime';

// A browser reports no insets up front, and the provider would draw nothing until it has measured them.
const NO_INSETS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function App({ runtime, ready }: { runtime: Runtime; ready: Promise<unknown> }): ReactElement | null {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [isReady, setReady] = useState(false);

  useEffect(() => void ready.then(() => setReady(true)), [ready]);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <Provider store={runtime.store}>
      <PaletteContext value={PALETTES[scheme]}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
          <StatusBar style="auto" />
          <View role="main" style={layout.fill}>
            <DialogHost>
              <CrashGuard>
                <AppNavigator services={runtime.services} />
              </CrashGuard>
            </DialogHost>
            <ToastHost />
          </View>
        </SafeAreaProvider>
      </PaletteContext>
    </Provider>
  );
}
