import { useEffect, useState } from 'react';
import { whenIdle } from '@/utils/idle';

/** False for a component's first frames and true from then on, so that slow extras never delay them. */
export function useAfterPaint(): boolean {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => whenIdle(() => setPainted(true)), []);
  return isPainted;
}
