import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { SwipesReadyContext } from './SwipeRow';

/** Stands around each list and not around the app, so that the Garage starts without gesture-handler. */
export function SwipeArea({ children }: { children: ReactNode }): ReactElement {
  const isPainted = useAfterPaint();
  return (
    <GestureHandlerRootView>
      <SwipesReadyContext value={isPainted}>{children}</SwipesReadyContext>
    </GestureHandlerRootView>
  );
}
