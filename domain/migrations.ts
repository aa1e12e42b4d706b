import type { Documents } from '@/types/diary.types';

export type Migration = (documents: Documents) => Documents;

/** The step at index `n` turns format `n + 1` into the next. Storage and backups share the list. */
const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrate(documents: Documents, fromVersion: number, steps = MIGRATIONS): Documents {
  return steps.slice(fromVersion - 1).reduce((migrated, step) => step(migrated), documents);
}
