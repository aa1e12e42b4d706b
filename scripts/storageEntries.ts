import { readBackup } from '@/domain/backup/read';
import { restoredDiary } from '@/domain/backup/restore';
import { EMPTY_DIARY } from '@/domain/diary';
import { createMemoryStore } from '@/storage/memoryStore';
import { createRepository } from '@/storage/repository';

/** What a phone's storage holds after restoring `backupText`. */
export async function storageEntriesFor(
  backupText: string,
  { paid = false }: { paid?: boolean } = {},
): Promise<Record<string, string>> {
  const { backup, fault } = readBackup(backupText);
  if (fault)
    throw new Error(`The backup was refused: ${[fault.code, fault.place].filter(Boolean).join(' at ')}`);

  const entries = new Map<string, string>();
  const repository = createRepository(createMemoryStore(entries));
  await repository.open();
  const phone = { ...EMPTY_DIARY, settings: { ...EMPTY_DIARY.settings, isPro: paid } };
  const failure = await repository.commit(restoredDiary(phone, backup));
  if (failure) throw new Error(`The diary was not stored: ${failure}`);
  return Object.fromEntries(entries);
}
