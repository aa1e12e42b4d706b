import { diaryOf } from '@/testing/diaries';
import { expect, riderOf, test } from './fixtures';

async function logAt(rider, odo) {
  await rider.tap('Oil', 'checkbox');
  await rider.fill({ Odometer: odo });
  await rider.tap('Save');
}

test('a second tab adds to the first one’s saves and never overwrites them', async ({
  context,
  rider,
  site,
}) => {
  await rider.start(diaryOf());
  const other = riderOf(await context.newPage(), site);
  await other.start();
  await rider.tap('Log service');
  await other.tap('Log service');
  await logAt(rider, '100');
  await expect(rider.rows('service-row')).toHaveCount(1);
  await logAt(other, '200');
  await expect(other.rows('service-row')).toHaveCount(2);
});

test('a full storage fails the save clearly and keeps the form', async ({ page, rider }) => {
  await rider.start(diaryOf());
  await rider.tap('Log service');
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler-${size}`, 'x'.repeat(size));
      } catch {}
    }
  });
  await logAt(rider, '100');
  await expect(rider.text('Not saved: the storage is full')).toBeVisible();

  await page.evaluate(() => localStorage.removeItem(`filler-${2 ** 22}`));
  await rider.tap('Save');
  await expect(rider.rows('service-row')).toContainText('100');
});

test('damaged data is never shown as an empty garage, and starting fresh keeps it', async ({
  page,
  rider,
}) => {
  await rider.start(diaryOf());
  await page.evaluate(() =>
    localStorage.setItem('diary/part/1', localStorage.getItem('diary/part/1').slice(0, 60)),
  );
  await page.reload();
  await expect(rider.text('Your diary cannot be opened')).toBeVisible();
  await expect(rider.button('Add bike')).toHaveCount(0);

  await rider.tap('Start fresh');
  await rider.tap('Set the old data aside');
  await rider.tap('Add bike');
  await rider.fill({ Name: 'New' });
  await rider.tap('Save');
  await expect(rider.text('No services yet')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('diary/part/1'))).toContain('Street Triple');
});
