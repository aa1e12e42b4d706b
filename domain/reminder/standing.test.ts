import { BIKE_ID, NOW, TODAY, after, backupTextOf, diaryOf } from '@/testing/diaries';
import { putReminder } from '@/testing/reminders';
import { readBackup } from '../backup/read';
import { saveReplacement } from '../odometer/replacements';
import { standingsOf } from './standing';

const standings = (diary, today = TODAY) => standingsOf(diary, diary.bikes[0], today);
const at = (odo, reminders, odoUnit = 'km') =>
  diaryOf({ bike: { odoUnit, reading: { date: TODAY, odo } }, reminders });

it.each([
  [{ dueDate: '2026-07-16' }, 'upcoming'],
  [{ dueDate: '2026-07-15' }, 'dueSoon'],
  [{ dueDate: TODAY }, 'dueSoon'],
  [{ dueDate: '2026-06-14' }, 'overdue'],
  [{ dueOdo: '10500.1' }, 'upcoming'],
  [{ dueOdo: '10500' }, 'dueSoon'],
  [{ dueOdo: '10000.1' }, 'dueSoon'],
  [{ dueOdo: '10000' }, 'overdue'],
  [{ dueDate: '2027-01-01', dueOdo: '9000' }, 'overdue'],
  [{ dueDate: '2026-06-01', dueOdo: '20000' }, 'overdue'],
  [{ dueDate: TODAY, dueOdo: '10000' }, 'overdue'],
  [{ dueDate: '2026-06-01', done: true }, 'done'],
])('at 10,000 km, %j is %s', (reminder, state) => {
  expect(standings(at('10000', [reminder]))[0].state).toBe(state);
});

it('takes 500 km as 310.7 mi', () => {
  const diary = at('1000', [{ dueOdo: '1310.7' }, { dueOdo: '1310.8' }], 'mi');
  expect(standings(diary).map(({ state }) => state)).toEqual(['dueSoon', 'upcoming']);
});

it('sorts overdue first, then the nearest, and done ones last', () => {
  const reminders = [
    { title: 'done earlier', done: true, doneOn: '2025-01-01' },
    { title: 'done later', done: true, doneOn: '2026-01-01' },
    { title: 'next year', dueDate: '2027-06-01' },
    { title: '25 days', dueDate: '2026-07-10' },
    { title: '100 km', dueDate: '2027-06-01', dueOdo: '10100' },
    { title: 'yesterday', dueDate: '2026-06-14' },
    { title: 'long ago', dueDate: '2026-01-01' },
  ];
  expect(standings(at('10000', reminders)).map(({ reminder }) => reminder.title)).toEqual(
    reminders.map(({ title }) => title).reverse(),
  );
});

it('leaves an overdue repeat overdue as the days pass', () => {
  const diary = at('10000', [{ dueDate: '2026-01-01', repeatMonths: 1 }]);
  for (const today of [TODAY, '2026-06-16', '2028-01-01'])
    expect(standings(diary, today)).toMatchObject([{ state: 'overdue', due: { dueDate: '2026-01-01' } }]);
});

it('gives no distance for a bike without a reading', () => {
  expect(standings(diaryOf({ reminders: [{ dueOdo: '300' }] }))).toMatchObject([
    { state: 'upcoming', countdowns: [] },
  ]);
});

describe('over a replaced odometer', () => {
  const old = diaryOf({ services: [{ date: '2026-01-10', odo: '47000' }] });
  const replacement = { replacedOn: '2026-03-01', oldOdo: '48000', newOdo: '0' };
  const replaced = after(
    after(old, putReminder({ title: 'Valves', dueOdo: '50000' })),
    saveReplacement(BIKE_ID, undefined, replacement, []),
  );
  const diary = { ...replaced, bikes: [{ ...replaced.bikes[0], reading: { date: TODAY, odo: '1200' } }] };
  const [{ id }] = diary.reminders;

  it('a reminder set earlier for 50,000 is 800 km away, at 2,000 on the new clock', () => {
    expect(standings(diary)).toMatchObject([{ countdowns: [{ left: 8000 }], due: { dueOdo: '2000' } }]);
  });

  it('an edit keeps the typed digits, and a new reading belongs to the new clock', () => {
    expect(after(diary, putReminder({ title: 'Renamed' }, id)).reminders[0].dueOdo).toBe('50000');
    expect(standings(after(diary, putReminder({ dueOdo: '2500' }, id)))[0].countdowns[0].left).toBe(13000);
  });
});

it('a backup gives the derived states, and restores every field', () => {
  const diary = at('10000', [
    { dueOdo: '9000', notifiedAt: NOW, notifiedState: 'overdue', dueOdoClock: { date: TODAY, odo: '1' } },
    {
      dueDate: '2026-07-01',
      armedAt: NOW,
      lastInspection: '2024-07-01',
      previousId: 'reminder-3',
      paused: true,
    },
    {
      done: true,
      doneOn: TODAY,
      doneOdo: '9000',
      closedBy: 'service-1',
      repeatMonths: 6,
      repeatDistance: '5',
    },
  ]);
  const text = backupTextOf(diary);
  expect(JSON.parse(text).reminders.map(({ state }) => state)).toEqual(['overdue', 'dueSoon', 'done']);
  expect(readBackup(text).backup.records.reminders).toEqual(diary.reminders);
});
