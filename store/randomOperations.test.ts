import * as fc from 'fast-check';
import { readBackup } from '@/domain/backup/read';
import { restoredDiary } from '@/domain/backup/restore';
import { archiveBike, deleteBike, unarchiveBike } from '@/domain/bike/garage';
import { accept } from '@/domain/outcomes';
import { servicesOf } from '@/domain/service/history';
import { deleteService, moveService } from '@/domain/service/rules';
import { createRepository } from '@/storage/repository';
import { ANYWAY, enterBike, enterService } from '@/testing/changes';
import { backupTextOf } from '@/testing/diaries';
import { createFaultyStore } from '@/testing/faultyStore';
import { startTestRuntime } from '@/testing/runtime';
import { SERVICE_TYPES } from '@/types/service.types';
import { askStore, setStandIn } from './paid/purchase';
import { save } from './save';

// The reference is a garage of two plain lists, in order of entry. Unique names and notes stand in for ids.
const EMPTY_GARAGE = { bikes: [], services: [] };

function expectedView({ bikes, services }) {
  return bikes.map(({ name, isArchived }) => ({
    name,
    isArchived,
    services: services
      .map((service, entered) => ({ ...service, entered }))
      .filter(({ bike }) => bike === name)
      .sort((a, b) => b.date.localeCompare(a.date) || b.odo - a.odo || b.entered - a.entered)
      .map(({ notes, date, odo, types }) => [notes, date, odo, ...types].join()),
  }));
}

function viewOf(diary) {
  return diary.bikes.map((bike) => ({
    name: bike.name,
    isArchived: bike.archivedAt !== undefined,
    services: servicesOf(diary, bike).map(({ session: { notes, date, odo }, items }) =>
      [notes, date, odo, ...items.map(({ type }) => type)].join(),
    ),
  }));
}

const entry = fc.record({
  // Few days and readings, so that ties are common.
  date: fc.constantFrom('2014-12-31', '2025-03-01', '2025-11-09', '2026-06-15'),
  odo: fc.constantFrom('0', '950.5', '9500', '9500.0', '10000'),
  types: fc.subarray([...SERVICE_TYPES], { minLength: 1, maxLength: 3 }),
});

const changed = (rows, row, change) => rows.map((each) => (each === row ? { ...row, ...change } : each));
const ifActive = (...bikes) => (bikes.some(({ isArchived }) => isArchived) ? 'archived' : undefined);

/** Each gives the real rule, and the reference's garage after it or the refusal. Nothing means "not possible now". */
const CHANGES = {
  addBike: ({ garage, tag, limit }) => ({
    rule: enterBike(undefined, { name: tag }),
    refusal: limit,
    bikes: [...garage.bikes, { name: tag, isArchived: false }],
  }),
  archive: ({ garage, bike, idOf }) =>
    bike && {
      rule: archiveBike(idOf(bike)),
      refusal: ifActive(bike),
      bikes: changed(garage.bikes, bike, { isArchived: true }),
    },
  unarchive: ({ garage, bike, idOf, limit }) =>
    bike?.isArchived && {
      rule: unarchiveBike(idOf(bike)),
      refusal: limit,
      bikes: changed(garage.bikes, bike, { isArchived: false }),
    },
  deleteBike: ({ garage, bike, idOf }) =>
    bike && {
      rule: deleteBike(idOf(bike)),
      bikes: garage.bikes.filter((each) => each !== bike),
      services: garage.services.filter((each) => each.bike !== bike.name),
    },
  add: ({ garage, bike, idOf, entries: [fields], tag }) =>
    bike && {
      rule: enterService(idOf(bike), undefined, { ...fields, notes: tag }),
      refusal: ifActive(bike),
      services: [...garage.services, { ...fields, notes: tag, bike: bike.name }],
    },
  edit: ({ garage, service, owner, idOf, entries: [fields] }) =>
    service && {
      rule: enterService(idOf(owner), idOf(service), { ...fields, notes: service.notes }),
      refusal: ifActive(owner),
      services: changed(garage.services, service, fields),
    },
  move: ({ garage, service, owner, bike, idOf }) =>
    service &&
    bike !== owner && {
      rule: moveService(idOf(owner), idOf(service), idOf(bike), ANYWAY),
      refusal: ifActive(owner, bike),
      services: changed(garage.services, service, { bike: bike.name }),
    },
  delete: ({ garage, service, owner, idOf }) =>
    service && {
      rule: deleteService(idOf(owner), idOf(service)),
      refusal: ifActive(owner),
      services: garage.services.filter((each) => each !== service),
    },
  undo: ({ garage, last }) =>
    last && { rule: last.undo, refusal: last.after === garage ? undefined : 'undoOutdated', ...last.before },
  restore: ({ backup }) =>
    backup && {
      rule: (diary) => accept(restoredDiary(diary, readBackup(backup.text).backup)),
      options: { replaced: 'keep' },
      ...backup.garage,
    },
};

/** The real app beside the reference. */
async function startRide(seen) {
  const entries = new Map();
  let [garage, isPro] = [EMPTY_GARAGE, false];
  let app, storage, last, backup;

  async function restart() {
    storage = createFaultyStore(entries);
    app = await startTestRuntime({ entries, repository: createRepository(storage) });
    last = undefined;
  }

  const EVENTS = {
    restart,
    backUp: () => (backup = { garage, text: backupTextOf(app.diary()) }),
    buy: () => ((isPro = true), app.store.dispatch(askStore('buy'))),
    refund: () => ((isPro = false), app.store.dispatch(setStandIn('notOwned'))),
  };

  function plan({ name, picks, ...given }, tag) {
    const [bike, service] = [garage.bikes, garage.services].map((rows, n) => rows[picks[n] % rows.length]);
    const { bikes, serviceSessions } = app.diary();
    return CHANGES[name]({
      ...given,
      ...{ garage, bike, service, tag, last, backup },
      owner: garage.bikes.find((each) => each.name === service?.bike),
      limit: isPro || garage.bikes.every(({ isArchived }) => isArchived) ? undefined : 'bikeLimit',
      idOf: (row) =>
        (row.notes
          ? serviceSessions.find(({ notes }) => notes === row.notes)
          : bikes.find((each) => each.name === row.name)
        ).id,
    });
  }

  async function change(step, tag) {
    const planned = plan(step, tag);
    if (!planned) return;
    const { rule, options, refusal, bikes = garage.bikes, services = garage.services } = planned;
    const isKilled = step.killAtWrite !== undefined;
    if (isKilled) storage.plan('killed', step.killAtWrite);
    const result = await app.store.dispatch(save(rule, options));

    if (refusal) expect(result).toEqual({ kind: 'refused', reason: refusal });
    else expect(isKilled ? ['saved', 'failed'] : ['saved']).toContain(result.kind);
    seen.add(result.kind === 'saved' ? step.name : result.reason);
    if (result.kind === 'saved') {
      const before = garage;
      garage = { bikes, services };
      // A toast offers one Undo, and an older one must be refused.
      if (step.name === 'undo') last = undefined;
      else if (step.keepsUndo || !last) last = { undo: result.undo, before, after: garage };
    }
    if (isKilled) await restart();
  }

  function check() {
    const diary = app.diary();
    expect([viewOf(diary), diary.settings.isPro]).toEqual([expectedView(garage), isPro]);
    // An orphan would show in no view, but in these counts.
    expect([diary.serviceSessions.length, diary.serviceItems.length]).toEqual([
      garage.services.length,
      garage.services.flatMap(({ types }) => types).length,
    ]);
  }

  await restart();
  return async (step, tag) => {
    await (EVENTS[step.name] ? EVENTS[step.name]() : change(step, tag));
    check();
  };
}

const WEIGHTS = {
  ...{ add: 24, edit: 8, move: 6, delete: 4, undo: 6, restore: 1 },
  ...{ addBike: 5, archive: 2, unarchive: 6, deleteBike: 1 },
  ...{ restart: 3, backUp: 2, buy: 2, refund: 1 },
};

const step = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  picks: fc.tuple(fc.nat(999), fc.nat(999)),
  entries: fc.array(entry, { minLength: 1, maxLength: 4 }),
  keepsUndo: fc.boolean(),
  killAtWrite: fc.oneof(
    { arbitrary: fc.constant(undefined), weight: 7 },
    { arbitrary: fc.nat(5), weight: 1 },
  ),
});

test('5,000 random operations leave no record lost, orphaned or out of order', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 250, maxLength: 250 }), async (steps) => {
      const take = await startRide(seen);
      for (const [index, each] of steps.entries()) await take(each, `step ${index}`);
      await take({ name: 'restart' });
    }),
    { numRuns: 20, endOnFailure: true },
  );
  expect([...seen].sort()).toEqual(
    [...Object.keys(CHANGES), 'archived', 'bikeLimit', 'undoOutdated', 'writeFailed'].sort(),
  );
});
