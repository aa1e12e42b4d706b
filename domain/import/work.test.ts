import { readWork } from './work';

const summaryOf = (text) =>
  readWork(text)
    .map(({ type, label, detail }) => ((label ?? detail) ? `${type}=${label ?? detail}` : type))
    .join(' | ');

test.each([
  ['oil, oil filter', 'oil | oilFilter'],
  ['Ölwechsel + Kette', 'oil=Ölwechsel | chain'],
  ['Oil and filter', 'oil | oilFilter=filter'],
  ['Oil, 10W-40, 3,4 L', 'oil=Oil, 10W-40, 3,4 L'],
  ['Brake pads front and rear; valves', 'brakes=Brake pads front and rear | other=valves'],
  ['Rear tyre (Road 6, 180/55)', 'tyres=Rear tyre (Road 6, 180/55)'],
  ['Öl- und Luftfilter', 'oilFilter=Öl- | airFilter'],
  ['Öl- und Filterwechsel', 'oil=Öl- | oilFilter=Filterwechsel'],
  [
    'Zuendkerzen / Kühlflüssigkeit / Sportreifen',
    'tyres=Sportreifen | coolant=Kühlflüssigkeit | sparkPlugs=Zuendkerzen',
  ],
  ['Cambio de aceite, filtro de aceite y aire', 'oil=Cambio de aceite | oilFilter | airFilter=aire'],
  ['Vidange et kit chaîne', 'oil=Vidange | chain=kit chaîne'],
  ['Vidange liquide de frein', 'brakes=Vidange liquide de frein'],
  ['Chain oil', 'chain=Chain oil'],
  ['Fork oil, cam chain', 'other=Fork oil, cam chain'],
  ['Gabelöl und Steuerkette', 'other=Gabelöl und Steuerkette'],
  ['Oil + fuel filter', 'oil | other=fuel filter'],
  ['Ignition coil\nEntire loom', 'other=Ignition coil, Entire loom'],
  ['', 'other'],
])('%j is %s', (text, summary) => {
  expect(summaryOf(text)).toBe(summary);
});
