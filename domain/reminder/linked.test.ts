import * as fc from 'fast-check';
import { BIKE_ID, TODAY, after, diaryOf } from '@/testing/diaries';
import { markDone, openOf, putReminder, putService } from '@/testing/reminders';
import { archiveBike, unarchiveBike } from '../bike/garage';
import { plusDays } from '../days';
import { deleteService, moveService } from '../service/rules';
import { deleteReminder } from './rules';

const OIL = {
  linkedType: 'oil',
  dueDate: '2026-03-01',
  dueOdo: '6000',
  repeatMonths: 6,
  repeatDistance: '5000',
};
const start = diaryOf({ bikes: [{}, {}], reminders: [OIL], settings: { isPro: true } });
const JOB = { date: '2026-02-10', odo: '6200' };
const serviced = after(start, putService(JOB));
const [{ id }] = serviced.serviceSessions;

it('a repeat counts from the day and reading of the job', () => {
  expect(serviced.reminders).toMatchObject([
    { done: true, doneOn: '2026-02-10', doneOdo: '6200' },
    { ...OIL, title: 'Oil change', dueDate: '2026-08-10', dueOdo: '11200' },
  ]);
});

it('a reminder that does not repeat is only set done', () => {
  const once = diaryOf({ reminders: [{ linkedType: 'oil', dueOdo: '6000' }] });
  expect(after(once, putService(JOB)).reminders).toMatchObject([{ done: true }]);
});

it.each([
  ['an unticked reminder', start, { ...JOB, keptReminderIds: ['reminder-1'] }],
  ['another type', start, { ...JOB, types: ['brakes'] }],
  ['back-filling 2014', serviced, { date: '2014-05-01', odo: '100' }],
  ['back-filling 2014 into an empty history', start, { date: '2014-05-01', odo: '100' }],
  ['a lower reading of the same day', serviced, { ...JOB, odo: '6150' }],
  ['a job from before Mark done', after(start, markDone('reminder-1', { odo: '7000' })), JOB],
  ['editing the notes', serviced, { ...JOB, id, notes: 'Motul' }],
])('%s moves nothing', (_name, diary, typed) => {
  expect(after(diary, putService(typed)).reminders).toBe(diary.reminders);
});

it('correcting the service moves the successor, and adds no second one', () => {
  const corrected = after(serviced, putService({ id, date: '2026-02-09', odo: '6100' }));
  expect(corrected.reminders).toMatchObject([
    { doneOdo: '6100' },
    { dueDate: '2026-08-09', dueOdo: '11100' },
  ]);
});

it('a correction leaves a due point that the rider set by hand', () => {
  const edited = after(serviced, putReminder({ dueOdo: '12000' }, openOf(serviced)[0].id));
  const corrected = after(edited, putService({ id, date: '2026-02-09', odo: '6100' }));
  expect(openOf(corrected)).toMatchObject([{ dueDate: '2026-08-09', dueOdo: '12000' }]);
});

it.each([
  ['deleting the service', deleteService(BIKE_ID, id)],
  ['moving it to another bike', moveService(BIKE_ID, id, 'bike-2', [])],
  ['taking oil out of it', putService({ ...JOB, id, types: ['chain'] })],
  ['correcting its year to 2014', putService({ ...JOB, id, date: '2014-02-10' })],
])('%s reopens the old reminder', (_name, rule) => {
  expect(after(serviced, rule).reminders).toEqual(start.reminders);
});

it('a reopened reminder stays paused after unarchiving', () => {
  const diary = [archiveBike(BIKE_ID), unarchiveBike(BIKE_ID), deleteService(BIKE_ID, id)].reduce(
    (last, rule) => after(last, rule),
    serviced,
  );
  expect(diary.reminders).toMatchObject([{ id: 'reminder-1', paused: true }]);
});

it('deleting the service does not bring back a reminder that the rider deleted', () => {
  const without = after(serviced, deleteReminder(BIKE_ID, openOf(serviced)[0].id));
  expect(openOf(after(without, deleteService(BIKE_ID, id)))).toEqual([]);
});

it('deleting services in any order leaves one open reminder, counted from the newest left', () => {
  const order = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  const logged = [0, 1, 2, 3].reduce(
    (diary, n) => after(diary, putService({ date: plusDays(TODAY, n - 10), odo: String(6000 + n * 100) })),
    start,
  );
  fc.assert(
    fc.property(order, (indices) => {
      let diary = logged;
      for (const index of indices) {
        diary = after(diary, deleteService(BIKE_ID, logged.serviceSessions[index].id));
        const newest = diary.serviceSessions.at(-1);
        expect(openOf(diary)).toMatchObject([
          { dueOdo: newest ? String(Number(newest.odo) + 5000) : '6000' },
        ]);
      }
    }),
    { numRuns: 30 },
  );
});
