import { memo, type ReactNode } from 'react';

interface FrozenProps {
  isFrozen: boolean;
  children: ReactNode;
}

/** While frozen, keeps the children that it had and ignores the new ones. */
export const Frozen = memo(
  function Frozen({ children }: FrozenProps): ReactNode {
    return children;
  },
  (_last, next) => next.isFrozen,
);
