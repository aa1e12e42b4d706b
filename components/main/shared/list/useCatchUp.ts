import { useEffect, useEffectEvent, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { afterPaint } from '@/utils/idle';

/** Longer than the gap between two letters of a word. */
const TYPING_PAUSE_MS = 400;

/**
 * Whether a list's lower rows have yet to follow a change of `filter`, and a way to make them.
 * They follow after the next paint if they are in view, and otherwise once the changes pause.
 */
export function useCatchUp(filter: unknown, areInView: () => boolean): [boolean, () => void] {
  const [followed, setFollowed] = useState(filter);
  const isBehind = filter !== followed;
  const catchUp = useLatestCallback(() => setFollowed(filter));
  const isUrgent = useEffectEvent(areInView);

  useEffect(() => {
    if (!isBehind) return undefined;
    if (isUrgent()) return afterPaint(catchUp);
    const timer = setTimeout(catchUp, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [filter, isBehind, catchUp]);

  return [isBehind, catchUp];
}
