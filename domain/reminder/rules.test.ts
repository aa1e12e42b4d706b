import { BIKE_ID, NOW, TODAY, after, backupTextOf, contextOf, diaryOf } from '@/testing/diaries';
import { markDone, openOf, putReminder, reminderForm } from '@/testing/reminders';
import { readBackup } from '../backup/read';
import { deleteReminder, resumeReminders } from './rules';

const outcomeOf = (diary, rule) => rule(diary, contextOf());
const serviced = diaryOf({ services: [{ date: '2026-02-10', odo: '6200' }] });

describe('the form', () => {
  it('prefills from the last service of the linked type', () => {
    const steps = [
      { linkedType: 'oil' },
      { repeatMonths: '6' },
      { repeatDistance: '500' },
      { repeatDistance: '5000' },
    ];
    expect(reminderForm(serviced, steps)).toMatchObject({
      title: 'oil',
      dueDate: '10/08/2026',
      dueOdo: '11200',
    });
  });

  it('counts from today and the current reading without such a service', () => {
    const form = reminderForm(serviced, [
      { linkedType: 'chain' },
      { repeatMonths: '1', repeatDistance: '800' },
    ]);
    expect(form).toMatchObject({ dueDate: '15/07/2026', dueOdo: '7000' });
  });

  it('never overwrites what the rider typed or stored', () => {
    const typed = { title: 'Mine', dueOdo: '9000' };
    expect(reminderForm(serviced, [typed, { linkedType: 'oil', repeatDistance: '5000' }])).toMatchObject(
      typed,
    );
    const stored = diaryOf({ reminders: [{ dueDate: '2026-12-15', repeatMonths: 6 }] });
    expect(reminderForm(stored, [{ repeatMonths: '' }], 'reminder-1').dueDate).toBe('15/12/2026');
  });

  it('shows every problem at once', () => {
    expect(
      outcomeOf(serviced, putReminder({ repeatMonths: '1.5', repeatDistance: '0' })).problems,
    ).toMatchObject({
      title: { code: 'required' },
      dueDate: { code: 'needsTrigger' },
      repeatMonths: { code: 'notWholeNumber' },
      repeatDistance: { code: 'zero' },
    });
  });

  it('stores the digits as typed', () => {
    const { reminders } = after(
      serviced,
      putReminder({ title: 'Chain', dueOdo: '7000,0', repeatDistance: '1,000' }),
    );
    expect(reminders).toMatchObject([{ dueOdo: '7000.0', repeatDistance: '1000', dueDate: undefined }]);
  });
});

describe('Mark done', () => {
  const diary = diaryOf({
    bike: { reading: { date: '2026-01-01', odo: '6000' } },
    reminders: [{ dueOdo: '6000', repeatMonths: 6, repeatDistance: '5000' }, { dueDate: TODAY }],
  });

  it('repeats from the given day and reading, which becomes the odometer', () => {
    const done = after(diary, markDone('reminder-1', { date: '2026-02-10', odo: '6200' }));
    expect(done.reminders.at(-1)).toMatchObject({ dueDate: '2026-08-10', dueOdo: '11200' });
    expect(done.bikes[0].reading).toEqual({ date: '2026-02-10', odo: '6200' });
    expect(outcomeOf(done, markDone('reminder-1', { odo: '6200' }))).toEqual({
      kind: 'refused',
      reason: 'missing',
    });
  });

  it('needs a reading only for a repeat by distance', () => {
    expect(outcomeOf(diary, markDone('reminder-1', {})).problems).toEqual({ odo: { code: 'required' } });
    expect(openOf(after(diary, markDone('reminder-2', {})))).toHaveLength(1);
  });

  it('asks about a low reading or a day to come, and never lowers the odometer', () => {
    expect(outcomeOf(diary, markDone('reminder-1', { odo: '5000' })).question.kind).toBe('belowEarlier');
    expect(outcomeOf(diary, markDone('reminder-2', { date: '2026-07-01' })).question.kind).toBe('futureDate');
    expect(after(diary, markDone('reminder-1', { odo: '5000' }, ['belowEarlier'])).bikes).toBe(diary.bikes);
  });

  it('keeps a successor within what a backup can hold', () => {
    const far = markDone('reminder-1', { date: '2199-12-01', odo: '9999999' }, ['futureDate', 'bigJump']);
    expect(readBackup(backupTextOf(after(diary, far))).backup.records.reminders.at(-1)).toMatchObject({
      dueDate: '2199-12-31',
      dueOdo: '9999999.9',
    });
  });
});

describe('inspections', () => {
  const paid = (bike, reminders = []) => diaryOf({ bike, reminders, settings: { isPro: true } });
  const INSPECTION = { kind: 'inspection', title: 'ITV', dueDate: '2026-03-01' };

  it.each([
    ['ES', 'ITV', '01/03/2026', '2028-04-14'],
    ['DE', 'TÜV', '01/03/2024', '2028-04-14'],
    ['FR', 'CT', '01/03/2027', '2029-04-14'],
    ['IT', 'Revisione', '01/03/2026', '2028-04-14'],
    ['GB', 'MOT', '01/03/2025', '2027-04-13'],
  ])(
    '%s: the %s of a bike of 2022-03-01 is due on %s, and after a pass on %s',
    (inspectionCountry, title, first, next) => {
      const diary = paid({ inspectionCountry, firstRegistration: '2022-03-01' });
      const form = reminderForm(diary, [{ kind: 'inspection' }]);
      expect(form).toMatchObject({ title, dueDate: first });
      const saved = after(diary, putReminder(form));
      expect(openOf(after(saved, markDone(saved.reminders[0].id, { date: '2026-04-14' })))).toMatchObject([
        { kind: 'inspection', title, dueDate: next, lastInspection: '2026-04-14' },
      ]);
    },
  );

  it('starts an older bike from its last inspection, and lets the rider override the date', () => {
    const diary = paid({ inspectionCountry: 'DE', firstRegistration: '2010-05-01' });
    const form = reminderForm(diary, [{ kind: 'inspection' }, { lastInspection: '2025-05-12' }]);
    expect(form.dueDate).toBe('12/05/2027');
    expect(after(diary, putReminder({ ...form, dueDate: '31/05/2027' })).reminders[0].dueDate).toBe(
      '2027-05-31',
    );
  });

  it('asks for the date when the first registration is missing, and refuses a pass in the future', () => {
    const diary = paid({ inspectionCountry: 'ES' });
    const form = reminderForm(diary, [{ kind: 'inspection' }, { lastInspection: '2027-01-01' }]);
    expect(outcomeOf(diary, putReminder(form)).problems).toEqual({
      lastInspection: { code: 'notYetPassed' },
      dueDate: { code: 'required' },
    });
  });

  it('needs a country and the paid tier, without which it can only be deleted', () => {
    expect(outcomeOf(paid({}), putReminder(INSPECTION)).problems.kind.code).toBe('needsCountry');
    const refunded = diaryOf({ bike: { inspectionCountry: 'ES' }, reminders: [INSPECTION] });
    for (const rule of [putReminder(INSPECTION), putReminder({}, 'reminder-1'), markDone('reminder-1', {})])
      expect(outcomeOf(refunded, rule).reason).toBe('paidOnly');
    expect(after(refunded, deleteReminder(BIKE_ID, 'reminder-1')).reminders).toEqual([]);
  });
});

it('an archived bike refuses every change to its reminders', () => {
  const diary = diaryOf({ bike: { archivedAt: NOW }, reminders: [{ dueDate: TODAY }] });
  const rules = [
    putReminder({ title: 'New', dueOdo: '1' }),
    putReminder({}, 'reminder-1'),
    markDone('reminder-1', {}),
    deleteReminder(BIKE_ID, 'reminder-1'),
    resumeReminders(BIKE_ID),
  ];
  for (const rule of rules) expect(outcomeOf(diary, rule).reason).toBe('archived');
});
