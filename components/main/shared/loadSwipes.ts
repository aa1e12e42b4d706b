import type { SwipeActions } from './SwipeActions';

export type Swipes = { SwipeActions: typeof SwipeActions };

/** Reanimated and gesture-handler are a third of the app's code, and only swipes and forms need them. */
export function loadSwipes(): Promise<Swipes> {
  return import('./SwipeActions');
}
