import { archiveBike, deleteBike, shiftBike, unarchiveBike } from '@/domain/bike/garage';
import { EMPTY_DIARY } from '@/domain/diary';
import { restoreFrom } from '@/domain/drive/rules';
import { deleteFillUp } from '@/domain/fuel/rules';
import { deleteReminder } from '@/domain/reminder/rules';
import { deleteService, moveService } from '@/domain/service/rules';
import { changeSettings } from '@/domain/settings';
import { createRepository } from '@/storage/repository';
import { ANYWAY, enterBike, enterFillUp, enterService, importRows } from '@/testing/changes';
import { BIKE_ID, NOW, TODAY, diaryOf } from '@/testing/diaries';
import { FAULTS, createFaultyStore } from '@/testing/faultyStore';
import { markDone, putReminder } from '@/testing/reminders';
import { startTestRuntime } from '@/testing/runtime';
import { bulkyServices, listedKeys, reopened, repositoryOver, storing } from '@/testing/storage';
import { save } from './save';

const GARAGE = diaryOf({
  bikes: [{}, {}, { archivedAt: NOW }],
  services: bulkyServices(120),
  fills: ['100', '110'].map((odo) => ({ date: TODAY, odo, litres: '4.050' })),
  reminders: [{ dueOdo: '5000', linkedType: 'oil', repeatDistance: '5000' }, { dueDate: TODAY }],
  settings: { isPro: true },
});
const OTHER_GARAGE = diaryOf({ bike: { name: 'Monster' }, services: bulkyServices(60) });

const SPREADSHEET = bulkyServices(60).map(({ odo, notes }) => ['2020-05-01', odo, 'Chain', notes]);

const CHANGES = [
  { name: 'the first bike', from: EMPTY_DIARY, rule: enterBike(undefined, { name: 'Monster' }) },
  { name: 'editing a bike', rule: enterBike(BIKE_ID, { name: 'Triple' }) },
  { name: 'reordering bikes', rule: shiftBike(BIKE_ID, 1) },
  { name: 'archiving', rule: archiveBike(BIKE_ID) },
  { name: 'unarchiving', rule: unarchiveBike('bike-3') },
  { name: 'deleting a bike', rule: deleteBike(BIKE_ID) },
  { name: 'logging a service', rule: enterService(BIKE_ID, undefined, { odo: '5100' }) },
  { name: 'editing a service', rule: enterService(BIKE_ID, 'service-60', { odo: '7', types: ['chain'] }) },
  { name: 'moving a service', rule: moveService(BIKE_ID, 'service-1', 'bike-2', ANYWAY) },
  { name: 'deleting a service', rule: deleteService(BIKE_ID, 'service-60') },
  { name: 'logging a fill-up', rule: enterFillUp(BIKE_ID, undefined, { odo: '5100' }) },
  { name: 'deleting a fill-up', rule: deleteFillUp(BIKE_ID, 'fill-1') },
  { name: 'adding a reminder', rule: putReminder({ title: 'Chain', dueOdo: '900' }) },
  { name: 'marking a reminder done', rule: markDone('reminder-1', { odo: '200' }) },
  { name: 'deleting a reminder', rule: deleteReminder(BIKE_ID, 'reminder-1') },
  { name: 'an import', rule: importRows(BIKE_ID, SPREADSHEET) },
  { name: 'a setting', rule: changeSettings({ language: 'de' }) },
  {
    name: 'a restore',
    rule: restoreFrom({ records: OTHER_GARAGE, preferences: {} }, 'hash'),
    options: { replaced: 'keep' },
  },
];

function countingIds() {
  let last = 0;
  return () => `new-${++last}`;
}

describe.each(FAULTS)('when a write %s', (fault) => {
  test.each(CHANGES)('$name is stored whole or not at all', async ({ from = GARAGE, rule, options }) => {
    const { entries: before } = await storing(from);
    const undisturbed = await startTestRuntime({ entries: new Map(before), newId: countingIds() });
    await undisturbed.store.dispatch(save(rule, options));
    const changed = undisturbed.diary();
    expect(changed).not.toEqual(from);
    const results = new Set();

    for (let write = 0, isPastLastWrite = false; !isPastLastWrite; write++) {
      const entries = new Map(before);
      const storage = createFaultyStore(entries);
      const app = await startTestRuntime({ repository: createRepository(storage), newId: countingIds() });
      storage.plan(fault, write);
      const { kind } = await app.store.dispatch(save(rule, options));
      isPastLastWrite = storage.isFaultAhead();
      results.add(kind);

      // What the rider was told, what the screen shows and what the next start finds all agree.
      const expected = kind === 'saved' ? changed : from;
      expect(app.diary()).toEqual(expected);
      const next = repositoryOver(entries);
      expect(await next.open()).toEqual({ kind: 'open', diary: expected });
      expect(await next.openReplaced()).toEqual(options && kind === 'saved' ? from : undefined);

      // The next save works, and clears away what the broken one left.
      expect(await next.commit(changed, { replaced: 'forget' })).toBeUndefined();
      expect([...entries.keys()].sort()).toEqual(listedKeys(entries));
    }
    expect([...results]).toEqual(['failed', 'saved']);
  });

  test('at the first launch, the next launch opens an empty diary', async () => {
    const entries = new Map();
    const storage = createFaultyStore(entries);
    storage.plan(fault, 0);
    expect(await createRepository(storage).open()).toEqual({ kind: 'locked', reason: 'unreadable' });
    expect(await reopened(entries)).toEqual({ kind: 'open', diary: EMPTY_DIARY });
  });
});

test('a failed save can be tried again without a restart, and stores one record', async () => {
  const { entries } = await storing(diaryOf());
  const storage = createFaultyStore(entries);
  const app = await startTestRuntime({ repository: createRepository(storage) });
  const logging = save(enterService(BIKE_ID, undefined, { odo: '100' }));

  storage.plan('fails', 1);
  expect(await app.store.dispatch(logging)).toEqual({ kind: 'failed', reason: 'writeFailed' });
  expect(await app.store.dispatch(logging)).toMatchObject({ kind: 'saved' });
  expect((await reopened(entries)).diary.serviceSessions).toMatchObject([{ odo: '100' }]);
});
