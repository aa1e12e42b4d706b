import { createContext, type ReactNode } from 'react';

export type SwipeAction = 'edit' | 'delete';

/** What a row's buttons do. A closed row has none, so reusing it for another record leaves them untouched. */
export const SwipedContext = createContext<((action: SwipeAction) => void) | undefined>(undefined);

/** The record reaches its row this way, so that reusing the row does not rebuild the swipeable's gestures. */
export const RowContentContext = createContext<ReactNode>(null);
