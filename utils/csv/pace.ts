import type { Sliced } from '@/types/import.types';

/** Called between slices of long work with the share that is done. It rejects to stop the work. */
export type Pace = (done: number) => Promise<void>;

export async function runSliced<Result>(work: Sliced<Result>, pace: Pace): Promise<Result> {
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
    await pace(step.value);
  }
}
