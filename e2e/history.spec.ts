import { plusDays } from '@/domain/days';
import { diaryOf } from '@/testing/diaries';
import { sampleGarage } from '@/testing/sampleGarage';
import { expect, test } from './fixtures';

const tenYears = diaryOf({
  services: Array.from({ length: 400 }, (_, index) => ({
    date: plusDays('2016-01-01', index * 9),
    odo: `${index * 100}`,
    cost: '10',
  })),
});

async function logBattery(rider, fields) {
  await rider.tap('Log service');
  await rider.tap('Battery', 'checkbox');
  await rider.fill(fields);
  await rider.tap('Save');
}

test('a tile says when a job was last done, and filters to how long it lasted', async ({ rider }) => {
  await rider.start(sampleGarage);
  await rider.openBike();
  await expect(rider.rows('service-row').nth(1)).toBeInViewport({ ratio: 1 });
  const tyres = rider.control('checkbox', /Last done: Tyres/);
  await expect(tyres).toContainText(/1,340\skm ago\s*9 months ago\s*23 Aug 2025\s*19,720\skm/);
  await tyres.click();
  await expect(tyres).toBeChecked();
  await expect
    .poll(() => rider.listed('service-row'))
    .toEqual([
      expect.stringContaining('8,520 km since the previous one'),
      expect.not.stringContaining('since'),
    ]);

  await rider.fill({ Search: 'TOLERANCE' });
  await expect(rider.rows('service-row')).toHaveText([/Tyres, Valve clearance/]);
  await rider.fill({ Search: 'pads' });
  await expect(rider.text('No service matches')).toBeVisible();
  await rider.tap('Clear search and filter');
  await expect(rider.field('Search')).toHaveValue('');
  await rider.fill({ Search: 'pads' });
  await expect(rider.rows('service-row')).toHaveCount(1);
  await rider.tap('Clear');
  await expect(rider.field('Search')).toHaveValue('');
  await expect(rider.rows('service-row').filter({ hasText: 'Front pads' })).toBeVisible();
});

test('costs are summed by year, in total and per 1,000 km', async ({ rider }) => {
  await rider.start(sampleGarage);
  await rider.openBike();
  await expect(rider.rows('year-row').first()).toContainText('2 services · €104.80');
  await rider.tap('Spend');
  await expect(rider.text('€952.70')).toBeVisible();
  await expect(rider.text('€79.33')).toBeVisible();
  await expect(rider.rows('cost-year')).toHaveText([/2026.*€104\.80/, /2025.*€433\.40/, /2024.*€414\.50/]);
});

test('the year stays in view, and the rider can jump to another', async ({ page, rider }) => {
  await rider.start(tenYears);
  await rider.openBike();
  await rider.rows('year-row').first().click();
  await rider.tap('2018');
  await expect(rider.rows('service-row').filter({ hasText: '25 Dec 2018' })).toBeInViewport({ ratio: 1 });

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 1500);
  await expect(rider.rows('service-row').filter({ hasText: '25 Dec 2018' })).not.toBeInViewport();
  await expect(rider.rows('sticky-heading')).toContainText('2018');
  await expect(rider.rows('sticky-heading')).toBeInViewport({ ratio: 1 });
});

test('the newest years stick and can be jumped to like the others', async ({ page, rider }) => {
  const years = Array.from({ length: 20 }, (_, index) => ({
    date: `${2006 + index}-05-01`,
    odo: `${index}00`,
  }));
  await rider.start(diaryOf({ services: years }));
  await rider.openBike();
  await expect(rider.rows('sticky-heading')).toHaveCount(0);
  await rider.rows('year-row').first().click();
  await rider.tap('2023');
  await expect(rider.rows('service-row').filter({ hasText: '2024' })).not.toBeInViewport();
  await page.mouse.move(195, 500);
  for (const year of ['2023', '2022', '2021', '2020', '2019']) {
    await page.mouse.wheel(0, 20);
    await expect(rider.rows('sticky-heading')).toContainText(year);
    const { height } = await rider.rows('service-row').first().boundingBox();
    await page.mouse.wheel(0, height + 40);
  }
});

test('rows below the first screen follow a search, and show the words that matched', async ({
  page,
  rider,
}) => {
  const notes = `${'Checked this and that. '.repeat(20)}Found a nail in the tyre.`;
  const services = Array.from({ length: 40 }, (_, index) => ({
    date: plusDays('2025-01-01', index),
    odo: `${index}00`,
    notes: index % 4 === 0 ? notes : 'Routine',
  }));
  await rider.start(diaryOf({ services }));
  await rider.openBike();
  await rider.fill({ Search: 'nail' });
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(rider.rows('service-row').filter({ hasText: /\D1 Jan 2025/ })).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();
  await expect(rider.rows('service-row')).toHaveText(Array(10).fill(/… Found a nail in the tyre\.$/));
  await expect(rider.rows('sticky-heading')).toContainText('10 services');
});

test('saving scrolls to the record’s sorted place and highlights it', async ({ rider }) => {
  await rider.start(tenYears);
  await logBattery(rider, { Date: '2016-04-01', Odometer: '1050' });
  const saved = rider.rows('service-row').filter({ hasText: 'Battery' });
  await expect(saved).toBeInViewport({ ratio: 1 });
  await expect(saved).toHaveCSS('border-left-width', '3px');
});

test('the oldest record, once saved, stands clear of the floating button', async ({ rider }) => {
  await rider.start(tenYears);
  await logBattery(rider, { Date: '2015-04-01', Odometer: '0' });
  await expect(async () => {
    const row = await rider.rows('service-row').filter({ hasText: 'Battery' }).boundingBox();
    expect(row.y + row.height).toBeLessThan((await rider.button('Log service').boundingBox()).y);
  }).toPass();
});

test('a record can be logged again, moved, deleted and brought back', async ({ rider }) => {
  await rider.start(sampleGarage);
  await rider.openBike();
  await rider.rows('service-row').filter({ hasText: 'Front pads' }).click();
  await rider.tap('Log again');
  await expect(rider.field('Oil: detail')).toHaveValue('10W-40, 3.4 L');
  await expect(rider.field('Cost')).toHaveValue('');
  await rider.fill({ Odometer: '48400' });
  await rider.tap('Save');
  await rider.tap('Save anyway');

  const misplaced = rider.rows('service-row').filter({ hasText: '48,400' });
  await misplaced.click();
  await rider.tap('Move to another bike');
  await rider.tap('Ténéré');
  await expect(rider.button(/Update odometer/)).toContainText('21,060');
  await rider.tap('Back');
  await rider.openBike('Ténéré');
  await misplaced.click();
  await rider.tap('Delete');
  await expect(rider.rows('service-row')).toHaveCount(1);
  await rider.tap('Undo');
  await expect(misplaced).toBeVisible();
});

test('swipes edit and delete, one row at a time', async ({ page, rider }) => {
  await rider.start(sampleGarage);
  await rider.openBike();
  const swipe = (text, distance, action) =>
    // A row takes swipes a moment after it paints.
    expect(async () => {
      const row = rider.rows('service-row').filter({ hasText: text });
      const { y } = await row.boundingBox();
      await page.mouse.move(195, y + 20);
      await page.mouse.down();
      await page.mouse.move(195 + distance, y + 20, { steps: 8 });
      const opacity = await row.evaluate((node) => getComputedStyle(node).opacity);
      await page.mouse.up();
      await rider.button(action).click({ trial: true, timeout: 2000 });
      expect(opacity).toBe('1');
    }).toPass();

  await page.waitForFunction(
    () => document.querySelectorAll('[style*="touch-action: pan-y"] [data-testid]').length > 1,
  );
  await swipe('Cleaned', 150, 'Edit');
  await swipe('Front pads', -150, 'Delete');
  await rider.tap('Delete');
  await expect(rider.rows('service-row').filter({ hasText: 'Front pads' })).toHaveCount(0);
  await expect(rider.button('Delete')).toHaveCount(0);

  await swipe('Cleaned', 150, 'Edit');
  await rider.tap('Edit');
  await expect(rider.field('Chain: detail')).toHaveValue('Cleaned and adjusted');
});
