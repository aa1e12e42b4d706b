import { createContext, type ReactNode } from 'react';

export type SwipeAction = 'edit' | 'delete';
export type SwipePhase = 'closed' | 'moved' | 'editOpen';

interface SwipeState {
  content?: ReactNode;
  phase: SwipePhase;
  act?: (action: SwipeAction) => void;
}

export const SwipeContext = createContext<SwipeState>({ phase: 'closed' });
