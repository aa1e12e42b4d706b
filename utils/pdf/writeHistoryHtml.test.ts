import { unescape } from 'html-escaper';
import { i18n, switchLanguage } from '@/i18n';
import { NOW, TODAY, diaryOf } from '@/testing/diaries';
import { LANGUAGES } from '@/types/settings.types';
import { formatsFor } from '../formats';
import { writeHistoryHtml } from './writeHistoryHtml';

/** A diary in which each text field holds `textFor` its name. */
function diaryWith(textFor = (field) => `my-${field}`) {
  const texts = (...fields) => Object.fromEntries(fields.map((field) => [field, textFor(field)]));
  return diaryOf({
    bike: {
      ...texts('name', 'make', 'model', 'plate', 'vin', 'pinnedNotes'),
      replacements: [{ id: 'clock', date: '2025-08-01', oldOdo: '48000', newOdo: '0', createdAt: NOW }],
    },
    services: [
      {
        date: '2025-03-01',
        odo: '47000',
        cost: '1200.50',
        ...texts('workshop'),
        notes: textFor('serviceNotes'),
      },
      {
        date: '2026-03-01',
        odo: '1200',
        cost: '30.25',
        items: [{ type: 'other', ...texts('label', 'detail') }],
      },
      { date: '2026-04-01', odo: '1300', cost: '10', currency: 'GBP' },
    ],
    fills: [
      { date: '2026-04-02', odo: '1400', litres: '4.050', cost: '7.77', notes: textFor('fuelNotes') },
      { date: '2026-04-09', odo: '1600', litres: '10' },
    ],
  });
}

function htmlOf({ diary = diaryWith(), language = 'en', range = {}, ...parts } = {}) {
  switchLanguage(language);
  return writeHistoryHtml(diary, diary.bikes[0], {
    range,
    parts: { costs: true, notes: true, fuel: true, ...parts },
    today: TODAY,
    t: i18n.t,
    formats: formatsFor(language === 'en' ? 'en-GB' : language),
  });
}

const TAG = /<[^>]*>/g;
const textIn = (html) => unescape(html.split('<body>')[1].replace(TAG, ' ')).replace(/\s+/g, ' ');

test('HTML typed into every field stays text', () => {
  const typed = [];
  const diary = diaryWith((field) => {
    typed.push(`</title></td><b title="${field}">&amp; '{{app}}' $t(common.save) $& <!--`);
    return typed.at(-1);
  });
  const html = htmlOf({ diary });
  expect(html.match(TAG)).toEqual(htmlOf().match(TAG));
  expect(typed).toHaveLength(11);
  for (const text of typed) expect(textIn(html)).toContain(text);
});

test.each(LANGUAGES)('in %s every label is translated, and nothing is loaded', (language) => {
  const html = htmlOf({ language, range: { from: '2020-01-01', to: TODAY } });
  expect(textIn(html)).not.toMatch(/exporting\.|\{\{|undefined|false|NaN/);
  expect(html).not.toMatch(/<script|<link|src=|url\(|@import|https?:/);
});

test('totals are exact and per currency, and litres keep their digits', () => {
  const text = textIn(htmlOf({ language: 'fr' }));
  expect(text).toContain('Total 3 1 230,75 € + 10,00 £GB');
  expect(text).toContain('Consommation moyenne 5,0 L/100 km Litres 14,05 L');
  expect(text).toContain(' 4,050 ');
});

test('a replaced odometer shows even outside the range, with the total distance', () => {
  const text = textIn(htmlOf({ range: { from: '2026-01-01' } }));
  expect(text).toContain('Odometer replaced 1 Aug 2025 · old 48,000 km, new 0 km');
  expect(text).toContain('1,200 km Total 49,200 km');
  expect(text).not.toContain('47,000');
});

test.each([
  ['costs', ['€', '£', 'Cost']],
  ['notes', ['my-serviceNotes', 'my-fuelNotes', 'my-pinnedNotes']],
  ['fuel', ['Fuel', '4.050', 'my-fuelNotes']],
])('the %s switch leaves no trace of them', (part, traces) => {
  const foundWith = (isOn) => traces.filter((trace) => htmlOf({ [part]: isOn }).includes(trace));
  expect(foundWith(true)).toEqual(traces);
  expect(foundWith(false)).toEqual([]);
});

test('a bike with no records says so', () => {
  expect(textIn(htmlOf({ diary: diaryOf() }))).toMatch(
    /Whole history Services No services are recorded for this period. $/,
  );
});
