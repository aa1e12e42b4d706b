const PAUSE_AFTER_TOUCH_MS = 600;

const waiting = new Set<() => void>();
let isScheduled = false;
let pausedUntil = 0;

function runNext(): void {
  isScheduled = false;
  const [task] = waiting;
  if (task && performance.now() >= pausedUntil) {
    waiting.delete(task);
    task();
  }
  schedule();
}

function schedule(): void {
  if (isScheduled || waiting.size === 0) return;
  isScheduled = true;
  requestAnimationFrame(() => setTimeout(runNext, 16));
}

/** Queues work that no frame needs. One task runs between two frames. Returns a function that cancels it. */
export function whenIdle(task: () => void): () => void {
  waiting.add(task);
  schedule();
  return () => void waiting.delete(task);
}

/** Holds the queue back while the rider is touching or typing. */
export function pauseIdleWork(): void {
  pausedUntil = performance.now() + PAUSE_AFTER_TOUCH_MS;
}
