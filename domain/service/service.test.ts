import {
  array,
  assert,
  constantFrom,
  integer,
  property,
  shuffledSubarray,
  tuple,
  uniqueArray,
} from 'fast-check';
import { de } from '@/i18n/de';
import { BIKE_ID, TODAY, after, contextOf, diaryOf } from '@/testing/diaries';
import { typeService } from '@/testing/forms';
import { plusDays } from '../days';
import { summariseCosts } from './costs';
import { historyOf, servicesOf } from './history';
import { distanceSincePrevious, lastDoneIn } from './lastDone';
import { deleteService, moveService } from './rules';
import { filterHistory, fromFirstHit } from './search';
import { withYearHeadings } from './years';
import { pastDetails, pastWorkshops, suggest } from './suggestions';

const context = contextOf();
const services = (diary, index = 0) => servicesOf(diary, diary.bikes[index]);
const ids = (entries) => entries.map(({ id }) => id.replace('service-', '')).join(' ');

describe('saving', () => {
  test('stores one record with every chosen type and its own texts', () => {
    const typed = {
      types: ['other', 'oil'],
      otherLabel: ' Fork seals ',
      oilDetail: '10W-40',
      brakesDetail: 'unticked',
      odo: '12,500',
      cost: '12.10',
    };
    const [entry] = services(after(diaryOf(), typeService(typed)));
    expect(entry.session).toMatchObject({ date: TODAY, odo: '12500', cost: '12.10', currency: 'EUR' });
    expect(entry.items.map(({ type, label, detail }) => [type, label, detail])).toEqual([
      ['oil', undefined, '10W-40'],
      ['other', 'Fork seals', undefined],
    ]);
  });

  test('tells an unknown cost from a free job', () => {
    const costOf = (cost) => services(after(diaryOf(), typeService({ odo: '1', cost })))[0].session.cost;
    expect([costOf(''), costOf('0')]).toEqual([undefined, '0']);
  });

  test('reports every bad field at once', () => {
    const typed = {
      types: [],
      date: '31/02/2026',
      cost: 'abc',
      workshop: 'w'.repeat(101),
      notes: 'n'.repeat(10_001),
    };
    const { problems } = typeService(typed)(diaryOf(), context);
    expect(Object.entries(problems).map(([name, { code }]) => `${name} ${code}`)).toEqual([
      'types noServiceType',
      'date noSuchDay',
      'odo required',
      'cost notANumber',
      'workshop tooLong',
      'notes tooLong',
    ]);
  });

  test('asks about a future date and about a twin', () => {
    const diary = diaryOf({ services: [{ date: TODAY, odo: '100' }] });
    const kindOf = (typed) => typeService(typed)(diary, context).question?.kind;
    expect(kindOf({ date: plusDays(TODAY, 1), odo: '200' })).toBe('futureDate');
    expect(kindOf({ odo: '100.0' })).toBe('duplicate');
    expect(kindOf({ odo: '100', types: ['oil', 'chain'] })).toBeUndefined();
  });

  test('an edit keeps the record’s id, currency and time of entry', () => {
    const diary = diaryOf({
      services: [{ date: '2020-02-02', odo: '100', currency: 'CHF', types: ['oil', 'chain'] }],
    });
    const edited = after(diary, typeService({ types: ['chain'] }, { id: 'service-1' }));
    expect(edited.serviceSessions).toEqual([{ ...diary.serviceSessions[0], updatedAt: context.now }]);
    expect(edited.serviceItems).toEqual([diary.serviceItems[1]]);
  });
});

describe('moving', () => {
  const logged = [{ date: '2026-01-01', odo: '100' }];

  test('takes the record and its items to the other bike', () => {
    const moved = after(
      diaryOf({ bikes: [{}, {}], services: logged }),
      moveService(BIKE_ID, 'service-1', 'bike-2', []),
    );
    expect(services(moved)).toEqual([]);
    expect(services(moved, 1)[0].items).toHaveLength(1);
  });

  test('asks before a reading changes its unit, and is refused by an archived bike', () => {
    const move = (target) =>
      moveService(
        BIKE_ID,
        'service-1',
        'bike-2',
        [],
      )(diaryOf({ bikes: [{}, target], services: logged }), context);
    expect(move({ odoUnit: 'mi' }).question).toEqual({ kind: 'relabelUnit', from: 'km', to: 'mi' });
    expect(move({ reading: { date: '2025-01-01', odo: '900' } }).question.kind).toBe('belowEarlier');
    expect(move({ archivedAt: context.now }).reason).toBe('archived');
  });

  test('deleting leaves no item behind', () => {
    expect(after(diaryOf({ services: logged }), deleteService(BIKE_ID, 'service-1')).serviceItems).toEqual(
      [],
    );
  });
});

describe('the history', () => {
  test('runs by date, then odometer as a number, then time of entry', () => {
    const diary = diaryOf({
      services: [
        { date: '2026-01-02', odo: '9500' },
        { date: '2026-01-02', odo: '10000', createdAt: '2026-02-01T00:00:00.000Z' },
        { date: '2026-01-02', odo: '10000' },
        { date: '2026-01-01', odo: '20000' },
        { date: '2026-01-03', odo: '1' },
      ],
    });
    expect(ids(services(diary))).toBe('5 2 3 1 4');
  });

  test('is the same for any order of entry', () => {
    const readings = uniqueArray(tuple(integer({ min: 0, max: 4 }), integer({ min: 0, max: 20_000 })), {
      selector: String,
      maxLength: 12,
    });
    const twoOrders = readings.chain((all) =>
      tuple(...[0, 1].map(() => shuffledSubarray(all, { minLength: all.length }))),
    );
    const confirmed = ['belowEarlier', 'aboveLater', 'bigJump'];
    assert(
      property(twoOrders, (orders) => {
        const expected = [...orders[0]].sort((a, b) => a[0] - b[0] || b[1] - a[1]);
        for (const order of orders) {
          const diary = order.reduce(
            (last, [daysAgo, odo]) =>
              after(last, typeService({ date: plusDays(TODAY, -daysAgo), odo: `${odo}` }, { confirmed })),
            diaryOf(),
          );
          expect(services(diary).map(({ session }) => [session.date, session.odo])).toEqual(
            expected.map(([daysAgo, odo]) => [plusDays(TODAY, -daysAgo), `${odo}`]),
          );
        }
      }),
    );
  });

  const diary = diaryOf({
    services: [
      {
        date: '2024-03-01',
        odo: '1000',
        cost: '100',
        items: [{ type: 'chain' }, { type: 'other', label: 'Gabel' }],
      },
      { date: '2025-03-01', odo: '4000', cost: '20.50', types: ['oilFilter'], workshop: 'Straßer & Söhne' },
      {
        date: '2025-09-01',
        odo: '9000',
        items: [
          { type: 'chain', detail: 'DID 525-VX' },
          { type: 'other', label: 'Sitz' },
        ],
      },
      {
        date: '2026-03-01',
        odo: '11000',
        cost: '80',
        currency: 'CHF',
        items: [{ type: 'other', label: 'gabel' }],
        notes: 'Café stop',
      },
    ],
  });
  const history = historyOf(diary, diary.bikes[0]);

  test('has a heading for each year', () => {
    const { rows, headingIndices } = withYearHeadings(history);
    expect(headingIndices.map((index) => [rows[index].year, ids(rows[index].entries)])).toEqual([
      ['2026', '4'],
      ['2025', '3 2'],
      ['2024', '1'],
    ]);
  });

  test('knows when each job was last done and how long it lasted', () => {
    expect(lastDoneIn(history).map(({ type, entry }) => `${type} ${entry.date}`)).toEqual([
      'other 2026-03-01',
      'chain 2025-09-01',
      'oilFilter 2025-03-01',
    ]);
    const lasted = (type) =>
      filterHistory(history, { query: '', type }, de.serviceType).map((entry) => [
        entry.id,
        distanceSincePrevious(history, type, entry),
      ]);
    expect(lasted('chain')).toEqual([
      ['service-3', 80_000],
      ['service-1', undefined],
    ]);
    expect(lasted('other')).toEqual([
      ['service-4', 100_000],
      ['service-3', undefined],
      ['service-1', undefined],
    ]);
  });

  test.each([
    ['olfilter', undefined, '2'],
    ['STRASSER sohne', undefined, '2'],
    ['oelfilter soehne', undefined, '2'],
    ['525vx', undefined, '3'],
    ['cafe', undefined, '4'],
    ['did kette', undefined, '3'],
    ['gabel', undefined, '4 1'],
    ['gabel', 'chain', '1'],
    ['  ', 'chain', '3 1'],
    ['.*', undefined, ''],
  ])('searching "%s" within %s finds "%s"', (query, type, found) => {
    expect(ids(filterHistory(history, { query, type }, de.serviceType))).toBe(found);
  });

  test('search and year headings agree with reading every service in turn', () => {
    const text = array(constantFrom('a', 'b', 'c', ' '), { maxLength: 5 }).map((letters) => letters.join(''));
    const service = tuple(integer({ min: 0, max: 1500 }), text, constantFrom('oil', 'chain'));
    const names = { oil: 'x', chain: 'ab' };
    assert(
      property(
        array(service, { maxLength: 30 }),
        text,
        constantFrom(undefined, 'oil'),
        (rows, query, type) => {
          const records = diaryOf({
            services: rows.map(([days, notes, job]) => ({
              date: plusDays(TODAY, -days),
              odo: '1',
              notes,
              types: [job],
            })),
          });
          const all = historyOf(records, records.bikes[0]);
          const expected = all.filter(
            ({ session, items: [item] }) =>
              (!type || item.type === type) &&
              query.split(' ').every((word) => `${session.notes} ${names[item.type]}`.includes(word)),
          );
          const years = [...new Set(expected.map(({ date }) => date.slice(0, 4)))];
          const headed = withYearHeadings(filterHistory(all, { query, type }, names));
          expect(headed.rows.map((row) => row.year ?? row)).toEqual(
            years.flatMap((year) => [year, ...expected.filter(({ date }) => date.startsWith(year))]),
          );
          expect(headed.headingIndices.map((index) => headed.rows[index].year)).toEqual(years);
        },
      ),
    );
  });

  const LONG_NOTE =
    'Took the tank off, checked every hose and clip on the way,\nand found the Zündkerze loose.';
  test.each([
    ['zuendkerze', '… found the Zündkerze loose.'],
    ['loose tank', LONG_NOTE],
    ['brakes', LONG_NOTE],
    ['', LONG_NOTE],
  ])('a long note found by "%s" shows its hit', (query, shown) => {
    expect(fromFirstHit(LONG_NOTE, query)).toBe(shown);
  });

  test('sums costs in total, by year and per 1,000, for each currency', () => {
    const amounts = (totals) => totals.map(({ amount, currency }) => `${amount} ${currency}`).join(', ');
    const summary = summariseCosts(services(diary), 110_000);
    expect(amounts(summary.totals)).toBe('80.00 CHF, 120.50 EUR');
    expect(amounts(summary.perThousand)).toBe('8.00 CHF, 12.05 EUR');
    expect(summary.years.map(({ year, count, totals }) => [year, count, amounts(totals)])).toEqual([
      ['2026', 1, '80.00 CHF'],
      ['2025', 2, '20.50 EUR'],
      ['2024', 1, '100.00 EUR'],
    ]);
    expect(summary.withoutCost).toBe(1);
    expect(summariseCosts(services(diary).slice(0, 1), 110_000).perThousand).toEqual([]);
  });

  test('suggests earlier texts, by type, and not the one already typed', () => {
    expect(suggest(pastWorkshops(diary.serviceSessions), 'strass')).toEqual(['Straßer & Söhne']);
    expect(suggest(pastDetails(diary.serviceItems, 'chain'), '')).toEqual(['DID 525-VX']);
    expect(suggest(pastDetails(diary.serviceItems, 'chain'), 'DID 525-VX')).toEqual([]);
    expect(suggest(pastDetails(diary.serviceItems, 'oil'), '')).toEqual([]);
  });
});

test('a type added by an edit resets its reminder, and an edit of the notes does not', () => {
  const diary = diaryOf({
    services: [{ date: TODAY, odo: '100', types: ['brakes'] }],
    reminders: ['oil', 'brakes'].map((linkedType) => ({ linkedType, dueDate: '2026-06-01' })),
  });
  const doneAfter = (typed) =>
    after(diary, typeService(typed, { id: 'service-1' })).reminders.map(({ done }) => done);
  expect(doneAfter({ notes: 'Edited' })).toEqual([undefined, undefined]);
  expect(doneAfter({ types: ['oil', 'brakes'] })).toEqual([true, undefined]);
});
