import { FORMAT_VERSION } from '@/domain/migrations';

export const HEAD_KEY = 'diary/head';
const PART_PREFIX = 'diary/part/';

/** Each document's part numbers, in order. */
export interface Contents {
  version: number;
  documents: Record<string, number[]>;
}

/** Writing this is the commit. iOS replaces a value of up to 1,024 characters atomically. */
export interface Head extends Contents {
  /** The lowest part number not used yet. */
  next: number;
  /** Parts below this number belong to data that was set aside, and are never removed. */
  keepBelow?: number;
  /** The part that holds the `Contents` of the diary that a restore replaced. */
  replaced?: number;
}

export function emptyHead(next: number): Head {
  return { version: FORMAT_VERSION, documents: {}, next };
}

export function partKey(number: number): string {
  return `${PART_PREFIX}${number}`;
}

export function asideKey(number: number): string {
  return `diary/aside/${number}`;
}

export function partNumbersIn(keys: readonly string[]): number[] {
  return keys
    .filter((key) => key.startsWith(PART_PREFIX))
    .map((key) => Number(key.slice(PART_PREFIX.length)))
    .filter(Number.isInteger);
}

export function firstFreeNumber(keys: readonly string[], atLeast: number): number {
  return partNumbersIn(keys).reduce((free, number) => Math.max(free, number + 1), atLeast);
}
