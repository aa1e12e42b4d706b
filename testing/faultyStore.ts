import { createMemoryStore } from '@/storage/memoryStore';

/** `killed` also stops every later call, as the end of the app's process would. */
export const FAULTS = ['killed', 'fails', 'failsButLands'] as const;

/** AsyncStorage over `entries`, in which one coming write or removal can be made to go wrong. */
export function createFaultyStore(entries: Map<string, string>) {
  const real = createMemoryStore(entries);
  let planned;
  let isDead = false;

  const reading =
    (call) =>
    async (...args) => {
      if (isDead) throw new Error('The app was killed.');
      return call(...args);
    };

  const writing = (call) =>
    reading(async (...args) => {
      if (!planned || planned.writesLeft-- > 0) return call(...args);
      const { fault } = planned;
      planned = undefined;
      isDead = fault === 'killed';
      if (fault === 'failsButLands') await call(...args);
      throw new Error('The write went wrong.');
    });

  return {
    getItem: reading(real.getItem),
    getAllKeys: reading(real.getAllKeys),
    setItem: writing(real.setItem),
    removeItem: writing(real.removeItem),
    plan: (fault, writesBefore) => void (planned = { fault, writesLeft: writesBefore }),
    isFaultAhead: () => planned !== undefined,
  };
}
