import { BIKE_ID, NOW, after, contextOf, diaryOf } from '@/testing/diaries';
import { typeBike, typeService } from '@/testing/forms';
import { EMPTY_DIARY } from '../diary';
import { readingFormOf, updateOdometer } from '../odometer/entry';
import { deleteService } from '../service/rules';
import { changeSettings } from '../settings';
import { undoChange } from '../undo';
import { archiveBike, countRecordsOf, deleteBike, shiftBike, unarchiveBike } from './garage';

const context = contextOf();
const refusal = (diary, rule) => rule(diary, context).reason;
const logged = { date: '2026-01-01', odo: '100' };

test('a name is all that a bike needs', () => {
  expect(after(EMPTY_DIARY, typeBike({ name: ' Monster ' })).bikes[0]).toMatchObject({
    name: 'Monster',
    reading: null,
  });
  const { problems } = typeBike({ name: ' ', year: '21', firstRegistration: 'May' })(EMPTY_DIARY, context);
  expect(Object.keys(problems)).toEqual(['name', 'year', 'firstRegistration']);
});

test('each new bike gets a colour of its own', () => {
  const paid = after(EMPTY_DIARY, changeSettings({ isPro: true }));
  const diary = ['A', 'B', 'C'].reduce((last, name) => after(last, typeBike({ name })), paid);
  expect(new Set(diary.bikes.map(({ colour }) => colour)).size).toBe(3);
});

test('a new bike starts in the unit that most of the garage uses', () => {
  const unitAfter = (...units) =>
    after(
      diaryOf({ bikes: units.map((odoUnit) => ({ odoUnit })), settings: { isPro: true } }),
      typeBike({ name: 'New' }),
    ).bikes.at(-1).odoUnit;
  expect([unitAfter(), unitAfter('mi'), unitAfter('km', 'mi')]).toEqual(['km', 'mi', 'km']);
});

test('the free tier holds one active bike', () => {
  const one = diaryOf();
  expect(refusal(one, typeBike({ name: 'Second' }))).toBe('bikeLimit');
  const two = after(after(one, archiveBike(BIKE_ID)), typeBike({ name: 'Second' }));
  expect(refusal(two, unarchiveBike(BIKE_ID))).toBe('bikeLimit');
  const paid = after(two, changeSettings({ isPro: true }));
  expect(after(paid, unarchiveBike(BIKE_ID)).bikes[0].archivedAt).toBeUndefined();
});

test('after a refund every bike stays editable', () => {
  const diary = after(diaryOf({ bikes: [{}, {}] }), typeBike({ name: 'Renamed' }, { id: 'bike-2' }));
  expect(after(diary, typeService({ odo: '5' }, { bikeId: 'bike-2' })).serviceSessions).toHaveLength(1);
});

test('an archived bike refuses every change but Unarchive and Delete', () => {
  const diary = diaryOf({ bike: { archivedAt: NOW }, services: [logged] });
  const changes = [
    typeBike({ name: 'New' }, { id: BIKE_ID }),
    typeService({ odo: '200' }),
    typeService({ notes: 'Edit' }, { id: 'service-1' }),
    deleteService(BIKE_ID, 'service-1'),
    updateOdometer(BIKE_ID, readingFormOf({ odo: '200' }, context.notation), []),
  ];
  expect(changes.map((rule) => refusal(diary, rule))).toEqual(changes.map(() => 'archived'));
  expect(after(diary, deleteBike(BIKE_ID)).bikes).toEqual([]);
});

test('changing the unit relabels the records, after a question', () => {
  const diary = diaryOf({ services: [logged] });
  expect(typeBike({ odoUnit: 'mi' }, { id: BIKE_ID })(diary, context).question.kind).toBe('relabelUnit');
  const relabelled = after(diary, typeBike({ odoUnit: 'mi' }, { id: BIKE_ID, confirmed: ['relabelUnit'] }));
  expect(relabelled.bikes[0].odoUnit).toBe('mi');
  expect(relabelled.serviceSessions).toBe(diary.serviceSessions);
  expect(after(diaryOf(), typeBike({ odoUnit: 'mi' }, { id: BIKE_ID })).bikes[0].odoUnit).toBe('mi');
});

test('deleting a bike takes its records and no others', () => {
  const diary = diaryOf({
    bikes: [{}, {}],
    services: [logged, { ...logged, bikeId: 'bike-2' }],
    fills: [{ ...logged, litres: '9' }],
    reminders: [{ dueOdo: '500' }],
  });
  expect(countRecordsOf(diary, BIKE_ID)).toBe(3);
  expect(after(diary, deleteBike(BIKE_ID))).toMatchObject({
    bikes: [{ id: 'bike-2' }],
    serviceSessions: [{ id: 'service-2' }],
    serviceItems: [{ sessionId: 'service-2' }],
    fuelEntries: [],
    reminders: [],
  });
});

test('reordering steps over archived bikes and stops at the ends', () => {
  const diary = diaryOf({ bikes: [{}, { archivedAt: NOW }, {}] });
  expect(after(diary, shiftBike('bike-3', -1)).bikes.map(({ id }) => id)).toEqual([
    'bike-3',
    'bike-2',
    'bike-1',
  ]);
  expect(after(diary, shiftBike(BIKE_ID, -1))).toBe(diary);
});

test('Undo leaves settings alone, and never takes a later change with it', () => {
  const before = diaryOf();
  const saved = after(before, typeService({ odo: '1' }));
  const undo = undoChange(before, saved);
  expect(after(after(saved, changeSettings({ isPro: true })), undo)).toMatchObject({
    serviceSessions: [],
    settings: { isPro: true },
  });
  expect(refusal(after(saved, typeService({ odo: '2' })), undo)).toBe('undoOutdated');
});
