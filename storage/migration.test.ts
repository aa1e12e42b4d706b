// Format 1 has no steps before it, so these tests play an app that is two formats ahead.
import { readBackup } from '@/domain/backup/read';
import { backupTextOf, TODAY, diaryOf } from '@/testing/diaries';
import { FAULTS, createFaultyStore } from '@/testing/faultyStore';
import { headOf, reopened, repositoryOver, storing } from '@/testing/storage';
import { HEAD_KEY } from './head';
import { createRepository } from './repository';

jest.mock('@/domain/migrations', () => {
  const { migrate } = jest.requireActual('@/domain/migrations');
  const marking = (mark) => (documents) => ({
    ...documents,
    bikes: documents.bikes.map((bike) => ({ ...bike, name: bike.name + mark })),
  });
  const steps = [marking(' 2'), marking(' 3')];
  return { FORMAT_VERSION: 3, migrate: (documents, from) => migrate(documents, from, steps) };
});

const named = (name) => diaryOf({ bike: { name }, services: [{ date: TODAY, odo: '1' }] });

async function storedInFormat(version) {
  const { entries } = await storing(named('Bike'));
  return entries.set(HEAD_KEY, JSON.stringify({ ...headOf(entries), version }));
}

test.each([
  [1, 'Bike 2 3'],
  [2, 'Bike 3'],
  [3, 'Bike'],
])('format %i takes the steps after it, in storage and in a backup', async (version, name) => {
  const entries = await storedInFormat(version);
  const found = new Map(entries);
  expect((await repositoryOver(entries).open()).diary).toEqual(named(name));
  expect(entries).toEqual(found);

  const file = { ...JSON.parse(backupTextOf(named('Bike'))), schemaVersion: version };
  expect(readBackup(JSON.stringify(file)).backup.records.bikes).toMatchObject([{ name }]);
});

test.each(FAULTS)('the first save in the new format takes no step twice when a write %s', async (fault) => {
  const versions = new Set();
  for (let write = 0; write < 8; write++) {
    const entries = await storedInFormat(1);
    const storage = createFaultyStore(entries);
    const repository = createRepository(storage);
    const { diary } = await repository.open();
    storage.plan(fault, write);
    await repository.commit(diary);

    versions.add(headOf(entries).version);
    expect((await reopened(entries)).diary).toEqual(named('Bike 2 3'));
  }
  expect([...versions]).toEqual([1, 3]);
});

test('a replaced diary of an older format comes back in the current one', async () => {
  const repository = repositoryOver(await storedInFormat(1));
  await repository.open();
  await repository.commit(named('Restored'), { replaced: 'keep' });
  expect(await repository.openReplaced()).toEqual(named('Bike 2 3'));
});

test('a diary that was never saved to opens empty in a later format', async () => {
  const entries = new Map([[HEAD_KEY, JSON.stringify({ version: 1, documents: {}, next: 1 })]]);
  expect((await reopened(entries)).diary).toEqual(diaryOf({ bikes: [] }));
});
