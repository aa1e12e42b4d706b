import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import { AppFrame } from './AppFrame';
import { AppNavigator } from './AppNavigator';
import { CrashGuard } from './CrashGuard';
import type { Runtime } from './runtime';

/** Keeps the splash screen up until `ready`, so that the first frame already holds the rider's bikes. */
export function App({ runtime, ready }: { runtime: Runtime; ready: Promise<unknown> }): ReactElement | null {
  const [isReady, setReady] = useState(false);

  useEffect(() => void ready.then(() => setReady(true)), [ready]);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <Provider store={runtime.store}>
      <AppFrame>
        <CrashGuard>
          <AppNavigator services={runtime.services} />
        </CrashGuard>
      </AppFrame>
    </Provider>
  );
}
