import { diaryOf } from '@/testing/diaries';
import { writeHistoryCsv } from './writeHistoryCsv';

const csvOf = (diary, language, range = {}) => writeHistoryCsv(diary, diary.bikes[0], range, language);

test('German has a byte order mark, semicolons and every digit as typed, oldest first', () => {
  const items = [
    { type: 'other', label: 'Gabel' },
    { type: 'oil', detail: '10W-40' },
  ];
  const diary = diaryOf({
    services: [{ date: '2026-03-01', odo: '12500.5', cost: '12.10', notes: 'Öl, 17" rim\nzwei', items }],
    fills: [{ date: '2026-02-01', odo: '12000', litres: '4.050', missedPrevious: true }],
  });
  expect(csvOf(diary, 'de').split('\r\n')).toEqual([
    '\ufeffDatum;Eintrag;Tachostand;Einheit;Erledigte Arbeiten;Kosten;Währung;Werkstatt;Notizen;Liter;Vollgetankt;Tankstopp davor fehlt;Öl: Details',
    '2026-02-01;Tanken;12000;km;;;EUR;;;4,050;Ja;Ja;',
    '2026-03-01;Wartung;12500,5;km;Öl, Sonstiges: Gabel;12,10;EUR;;"Öl, 17"" rim\nzwei";;;;10W-40',
    '',
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n2', "'=1"])('the note %j is no formula', (notes) => {
  expect(csvOf(diaryOf({ services: [{ date: '2026-03-01', odo: '1', notes }] }), 'en')).toContain(
    `,"'${notes}",`,
  );
});

test('a range includes both ends, and other bikes stay out', () => {
  const services = ['01', '02', '03', '04'].map((day) => ({ date: `2026-03-${day}`, odo: '1' }));
  const diary = diaryOf({ bikes: [{}, {}], services: [...services, { ...services[1], bikeId: 'bike-2' }] });
  const csv = csvOf(diary, 'en', { from: '2026-03-02', to: '2026-03-03' });
  expect(csv.match(/^2026[\d-]+/gm)).toEqual(['2026-03-02', '2026-03-03']);
});
