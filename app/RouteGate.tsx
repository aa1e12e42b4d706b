import type { ReactElement, ReactNode } from 'react';
import { ScreenFrame } from '@/components/main/shared';
import { useLeaveWhen } from '@/hooks/useLeaveWhen';
import { useAppSelector } from '@/hooks/useStore';
import { selectBike } from '@/store/selectors';

/** Closes a bike's screens when the bike has gone, so that none of them has to check. */
export function RouteGate({ bikeId, children }: { bikeId?: string; children: ReactNode }): ReactElement {
  const isGone = useAppSelector((state) => bikeId !== undefined && !selectBike(state, bikeId));
  useLeaveWhen(isGone);
  return <ScreenFrame>{!isGone && children}</ScreenFrame>;
}
