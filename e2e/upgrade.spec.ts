import { diaryOf } from '@/testing/diaries';
import { expect, test } from './fixtures';

test('a purchase unlocks more bikes, an outage changes nothing, and a refund locks again', async ({
  page,
  rider,
}) => {
  await rider.start(diaryOf());
  await rider.tap('Add bike');
  await expect(rider.control('heading', 'Full version')).toBeVisible();
  await expect(rider.text('no money is charged')).toBeVisible();

  await rider.tap('Restore purchase');
  await expect(rider.text('The store found no purchase')).toBeVisible();
  await rider.tap('Error', 'radio');
  await expect(rider.control('radio', 'Error')).toBeChecked();
  await rider.tap('Buy');
  await expect(rider.text('The store could not be reached')).toBeVisible();
  await rider.tap('Pending', 'radio');
  await expect(rider.text('Your payment is pending')).toBeVisible();
  expect((await rider.stored()).settings.isPro).toBe(false);

  await rider.tap('Not owned', 'radio');
  await expect(rider.control('radio', 'Not owned')).toBeChecked();
  await rider.tap('Buy');
  await expect(rider.text('The full version is unlocked')).toBeVisible();
  await rider.tap('Error', 'radio');
  await expect(rider.control('radio', 'Error')).toBeChecked();

  await page.reload();
  await rider.tap('Add bike');
  await rider.fill({ Name: 'Second' });
  await rider.tap('Save');
  await expect(rider.control('tab', 'Services')).toBeVisible();

  await page.reload();
  await rider.tap('Settings', 'tab');
  await rider.tap('Full version');
  await rider.tap('Not owned', 'radio');
  await expect(rider.button('Buy')).toBeVisible();
  await rider.tap('Back');
  await rider.tap('Garage', 'tab');
  await expect(rider.rows('garage-card')).toHaveCount(2);
  await rider.tap('Add bike');
  await expect(rider.button('Buy')).toBeVisible();
});
