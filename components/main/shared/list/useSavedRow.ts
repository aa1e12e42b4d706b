import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { SavedRecord } from '@/types/navigation.types';

const HIGHLIGHT_MS = 4000;

/** Reveals a saved record once, as soon as the list is ready. Gives its id for as long as it is highlighted. */
export function useSavedRow(
  saved: SavedRecord | undefined,
  isReady: boolean,
  reveal: (id: string) => void,
): string | undefined {
  const revealed = useRef<SavedRecord>(undefined);
  const [faded, setFaded] = useState<SavedRecord>();
  const revealRow = useEffectEvent(reveal);

  useEffect(() => {
    if (!saved || !isReady) return undefined;
    if (revealed.current !== saved) revealRow(saved.id);
    revealed.current = saved;
    const timer = setTimeout(() => setFaded(saved), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [saved, isReady]);

  return saved === faded ? undefined : saved?.id;
}
