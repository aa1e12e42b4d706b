import { fireEvent, screen } from '@testing-library/react-native';
import { diaryOf } from '@/testing/diaries';
import { renderApp, tap, type } from '@/testing/renderApp';

test('a second full tank brings the average and its chart', async () => {
  await renderApp({ diary: diaryOf({ fills: [{ date: '2026-06-01', odo: '1000', litres: '9' }] }) });
  fireEvent.press(await screen.findByText('Street Triple'));
  await tap('Fuel', 'tab');
  await tap('Log fuel');
  await type('Odometer', '1200');
  await type('Litres', '10');
  await tap('Save');

  const chart = await screen.findByLabelText(
    'L/100 km by month. June 2026: 5.0 L/100 km',
    {},
    { timeout: 30_000 },
  );
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 326 } } });
  expect(screen.getByText('5.0 L/100 km')).toBeTruthy();
  expect(screen.UNSAFE_getAllByProps({ textAnchor: 'middle', children: 'Jun' })).not.toHaveLength(0);
});
