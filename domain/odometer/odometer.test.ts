import { BIKE_ID, TODAY, after, contextOf, diaryOf } from '@/testing/diaries';
import { typeBike, typeService } from '@/testing/forms';
import { historyOf } from '../service/history';
import { deleteService } from '../service/rules';
import { readingFormOf, updateOdometer } from './entry';
import { deleteReplacement, saveReplacement } from './replacements';
import { currentReadingOf } from './totals';

const context = contextOf();
const current = (diary) => currentReadingOf(diary, diary.bikes[0]);
const asked = (diary, rule) => rule(diary, context).question;
const update = (odo, confirmed = []) =>
  updateOdometer(BIKE_ID, { ...readingFormOf({}, context.notation), odo }, confirmed);
const june = diaryOf({ services: [{ date: '2026-06-01', odo: '9000' }] });

describe('the current odometer', () => {
  test('comes back down when a mistyped service is corrected or deleted', () => {
    const diary = diaryOf({
      bike: { reading: { date: '2026-01-01', odo: '12000' } },
      services: [{ date: '2026-06-01', odo: '125000' }],
    });
    expect(current(diary).odo).toBe('125000');
    expect(current(after(diary, typeService({ odo: '12500' }, { id: 'service-1' }))).odo).toBe('12500');
    expect(current(after(diary, deleteService(BIKE_ID, 'service-1'))).odo).toBe('12000');
  });

  test('comes back down when the Bike Form’s own reading is corrected', () => {
    const sameDay = diaryOf({ bike: { reading: { date: TODAY, odo: '125000' } } });
    expect(current(after(sameDay, typeBike({ odo: '12500' }, { id: BIKE_ID }))).odo).toBe('12500');

    const older = diaryOf({ bike: { reading: { date: '2026-05-01', odo: '125000' } } });
    for (const diary of [sameDay, older]) {
      expect(asked(diary, update('12500'))).toMatchObject({ kind: 'belowEarlier', replacesConflict: true });
    }
    expect(current(after(older, update('12500', ['belowEarlier']))).odo).toBe('12500');
  });

  test('gains no reading from an untouched Bike Form', () => {
    expect(after(june, typeBike({ name: 'Renamed' }, { id: BIKE_ID })).bikes[0].reading).toBeNull();
  });

  test('is dated by the Bike Form, and counts fill-ups', () => {
    expect(current(after(june, update('9100')))).toMatchObject({ odo: '9100', date: TODAY });
    expect(current(diaryOf({ fills: [{ date: TODAY, odo: '300', litres: '9' }] })).odo).toBe('300');
  });
});

describe('a reading', () => {
  test('below today’s asks, and "save anyway" leaves the highest standing', () => {
    const diary = diaryOf({ bike: { reading: { date: TODAY, odo: '5000' } } });
    expect(asked(diary, typeService({ odo: '4800' }))).toMatchObject({
      kind: 'belowEarlier',
      conflict: { source: 'reading', odo: '5000', date: TODAY },
    });
    expect(current(after(diary, typeService({ odo: '4800' }, { confirmed: ['belowEarlier'] }))).odo).toBe(
      '5000',
    );
  });

  test('below an earlier day’s, or above a later day’s, names that record', () => {
    const conflict = { source: 'service', date: '2026-06-01', odo: '9000' };
    expect(asked(june, typeService({ date: '2026-06-10', odo: '8999.9' }))).toMatchObject({
      kind: 'belowEarlier',
      conflict,
    });
    expect(asked(june, typeService({ date: '2026-03-01', odo: '9001' }))).toMatchObject({
      kind: 'aboveLater',
      conflict,
    });
  });

  test('that fits between the others asks nothing', () => {
    expect(current(after(june, typeService({ date: '2026-03-01', odo: '7000' }))).odo).toBe('9000');
    expect(asked(june, typeService({ date: '2026-06-01', odo: '8950' }))).toBeUndefined();
    expect(asked(june, typeService({ date: '2009-06-01', odo: '10' }))).toBeUndefined();
  });

  test.each([
    ['km', '2026-06-08', '126000', 'bigJump'],
    ['km', '2026-06-08', '19500', undefined],
    ['km', '2026-06-08', '19501', 'bigJump'],
    ['km', TODAY, '17500', undefined],
    ['km', TODAY, '17501', 'bigJump'],
    ['mi', TODAY, '15700', 'bigJump'],
    ['km', '2016-06-08', '126000', undefined],
  ])('in %s, after 12500 on %s, of %s asks: %s', (odoUnit, date, odo, kind) => {
    const diary = diaryOf({ bike: { odoUnit }, services: [{ date, odo: '12500' }] });
    expect(asked(diary, typeService({ odo }))?.kind).toBe(kind);
    expect(asked(diary, update(odo))?.kind).toBe(kind);
  });

  test('that was saved anyway is not questioned again when its notes are edited', () => {
    const diary = diaryOf({
      services: [
        { date: '2026-05-01', odo: '9000' },
        { date: '2026-06-01', odo: '800' },
      ],
    });
    const edited = after(diary, typeService({ notes: 'New note' }, { id: 'service-2' }));
    expect(edited.serviceSessions[1]).toMatchObject({ date: '2026-06-01', odo: '800', notes: 'New note' });
  });
});

describe('a replaced odometer', () => {
  const replacedToday = { replaced: true, replacedOn: TODAY, oldOdo: '48000', newOdo: '0' };
  const old = diaryOf({ services: [{ date: TODAY, odo: '48000' }] });
  const order = (diary) => historyOf(diary, diary.bikes[0]).map((entry) => entry.session?.odo ?? entry.kind);

  test('keeps readings as typed and orders by the total', () => {
    const diary = after(old, typeService({ odo: '1200', ...replacedToday }));
    expect(current(diary)).toMatchObject({ odo: '1200', total: 492_000 });
    expect(order(diary)).toEqual(['1200', 'replacement', '48000']);
    expect(asked(diary, typeService({ odo: '1300' }))).toBeUndefined();
  });

  test('puts the reading that raised the question on the new clock, however high it is', () => {
    const diary = diaryOf({ bike: { reading: { date: TODAY, odo: '5000' } } });
    const replaced = after(diary, typeService({ odo: '4800', ...replacedToday, oldOdo: '5000' }));
    expect(current(replaced)).toMatchObject({ odo: '4800', total: 98_000 });
  });

  test('starts from today’s own reading, not from an older service', () => {
    const diary = diaryOf({
      bike: { reading: { date: TODAY, odo: '48200' } },
      services: [{ date: '2026-05-01', odo: '47500' }],
    });
    for (const rule of [update('120'), typeBike({ odo: '120' }, { id: BIKE_ID })]) {
      expect(asked(diary, rule).conflict.odo).toBe('48200');
    }
    const replaced = typeBike({ odo: '120', ...replacedToday, oldOdo: '48200' }, { id: BIKE_ID });
    expect(current(after(diary, replaced)).total).toBe(483_200);
  });

  test('shows the new clock before anything is logged on it', () => {
    const diary = after(old, saveReplacement(BIKE_ID, undefined, replacedToday, []));
    expect(current(diary)).toMatchObject({ odo: '0', total: 480_000 });
  });

  test('can be corrected, followed by another, and removed', () => {
    const start = diaryOf({
      services: [
        { date: '2020-01-01', odo: '47000' },
        { date: '2022-01-01', odo: '1200' },
      ],
    });
    const first = { replacedOn: '2021-01-01', oldOdo: '48000', newOdo: '0' };
    let diary = after(start, saveReplacement(BIKE_ID, undefined, first, []));
    const [{ id }] = diary.bikes[0].replacements;
    diary = after(diary, saveReplacement(BIKE_ID, id, { ...first, newOdo: '200' }, []));
    expect(current(diary).total).toBe(490_000);

    const second = { replacedOn: '2023-01-01', oldOdo: '3200', newOdo: '90000' };
    expect(current(after(diary, saveReplacement(BIKE_ID, undefined, second, [])))).toMatchObject({
      odo: '90000',
      total: 510_000,
    });
    expect(current(after(diary, deleteReplacement(BIKE_ID, id))).odo).toBe('47000');
  });

  test('questions an old clock’s last reading that is below its records', () => {
    const form = { replacedOn: '2026-06-10', oldOdo: '900', newOdo: '0' };
    expect(asked(june, saveReplacement(BIKE_ID, undefined, form, [])).kind).toBe('belowEarlier');
  });

  test('cannot be dated after the reading that it explains', () => {
    const outcome = typeService({ date: '2026-06-10', odo: '5', ...replacedToday })(june, context);
    expect(outcome.problems.replacedOn.code).toBe('replacedLater');
  });
});
