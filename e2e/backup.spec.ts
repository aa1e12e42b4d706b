import { startFakeDrive } from '@/scripts/fakeDrive/server';
import { backupTextOf, diaryOf } from '@/testing/diaries';
import { test as base, expect, riderOf } from './fixtures';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  drive: async ({}, use) => {
    const drive = await startFakeDrive();
    await use(drive);
    drive.close();
  },
  allowedOrigins: ({ drive }, use) => use([drive.origin]),
});

const PAID = { isPro: true };

const GARAGE = diaryOf({
  bikes: [
    { make: 'Triumph', plate: 'M-ÖL 17', reading: { date: '2026-01-05', odo: '12000' } },
    { name: 'Vespa 🛵', odoUnit: 'mi', archivedAt: '2026-02-01T00:00:00.000Z' },
  ],
  services: [
    { date: '2026-03-01', odo: '12500', cost: '89.90', types: ['oil', 'brakes'], notes: 'Öl, 17" rim\n<b>' },
    { bikeId: 'bike-2', date: '2024-05-02', odo: '800.5', cost: '12.10', currency: 'GBP' },
  ],
  fills: [{ date: '2026-04-01', odo: '12700', litres: '4.050', cost: '7.00' }],
  reminders: [{ dueDate: '2026-12-01', dueOdo: '18000', repeatMonths: 6 }],
  settings: { ...PAID, fuelUnit: 'kmPerLitre' },
});

const recordsOf = ({ settings, ...records }) => records;

async function openBackup(rider) {
  await rider.tap('Settings', 'tab');
  await rider.tap('Backup');
}

async function answerConsent(page, rider, answer) {
  const popup = page.waitForEvent('popup');
  await rider.tap(/^(Connect Google Drive|Sign in again)$/);
  await (await popup).getByRole('button', { name: answer }).click({ noWaitAfter: true });
}

async function startConnected(page, rider, { port }, diary) {
  await page.addInitScript((fakeDrive) => Object.assign(globalThis, { fakeDrive }), {
    port,
    retryDelayMs: 1,
  });
  await rider.start(diary);
  await openBackup(rider);
  await answerConsent(page, rider, 'Allow');
  await expect(rider.text(/^Connected$/)).toBeVisible();
}

test('a build without client ids says that Drive is not set up', async ({ rider }) => {
  await rider.start(GARAGE);
  await openBackup(rider);
  await expect(rider.text('Google Drive is not set up in this build')).toBeVisible();
  await expect(rider.button('Connect Google Drive')).toHaveCount(0);
});

test('offline, a backup is reported, makes no call, and goes out when the connection returns', async ({
  page,
  rider,
  drive,
}) => {
  await startConnected(page, rider, drive, GARAGE);
  await expect(rider.text('No backups yet')).toBeVisible();
  const before = await rider.stored();
  const requests = [];
  page.on('request', (request) => request.url().startsWith(drive.origin) && requests.push(request.url()));

  await page.context().setOffline(true);
  await rider.tap('Back up now');
  await expect(rider.text('Backup waits for a connection')).toBeVisible();
  await rider.tap('Back');
  await rider.tap('Garage', 'tab');
  await expect(rider.text('Backup waits for a connection')).toBeVisible();
  expect(recordsOf(await rider.stored())).toEqual(recordsOf(before));
  expect(requests).toEqual([]);

  await page.context().setOffline(false);
  await expect(rider.text('Backup waits for a connection')).toHaveCount(0);
  expect(drive.folder.files).toHaveLength(1);
});

test('a second phone restores every record, and can bring its own diary back', async ({
  page,
  rider,
  drive,
  browser,
  site,
}) => {
  await startConnected(page, rider, drive, GARAGE);
  await rider.tap('Back up now');
  await expect(rider.rows('backup-row')).toHaveCount(1);
  const original = await rider.stored();
  const [file] = drive.folder.files;
  expect(file.name).toMatch(/^garage-backup-2026-06-15T[\d:.]+Z\.json$/);
  expect(file.content.toString()).not.toMatch(/token|isPro|driveConnected/i);
  expect(JSON.stringify(original)).not.toMatch(/token/i);

  const otherPage = await (await browser.newContext()).newPage();
  const other = riderOf(otherPage, site);
  await startConnected(otherPage, other, drive, diaryOf({ bike: { name: 'Loaner' }, settings: PAID }));
  const own = await other.stored();
  await other.tap(/^Restore the backup of/);
  await expect(
    other.text(/2\sbikes · 2\sservices · 1\sfill-up · 1\sreminder[^]*1\sbike · 0\sservices/),
  ).toBeVisible();
  await other.tap('Replace and restore');
  await expect(other.text('Backup restored')).toBeVisible();
  const restored = await other.stored();
  expect(recordsOf(restored)).toEqual(recordsOf(original));
  expect(restored.settings).toMatchObject({ fuelUnit: 'kmPerLitre', isPro: true, driveConnected: true });

  await otherPage.reload();
  await expect(other.rows('garage-card')).toContainText(['Street Triple']);
  await openBackup(other);
  await other.tap('Bring back');
  await otherPage.getByRole('dialog').getByRole('button', { name: 'Bring back' }).click();
  await expect(other.text('Diary brought back')).toBeVisible();
  expect(recordsOf(await other.stored())).toEqual(recordsOf(own));
  await otherPage.context().close();
});

test('failures name their cause and leave the diary and the backups alone', async ({
  page,
  rider,
  drive,
}) => {
  drive.folder.add('garage-backup-newer.json', backupTextOf(GARAGE).replace(':1,', ':2,'));
  await startConnected(page, rider, drive, GARAGE);
  const before = await rider.stored();

  await rider.tap(/^Restore the backup of/);
  await expect(rider.text('Update the app to restore this backup')).toBeVisible();
  await rider.tap('Done');

  drive.breakCall('takePiece', 'cut');
  await rider.tap('Back up now');
  await expect(rider.text('The connection to Google Drive was lost')).toBeVisible();

  drive.breakCall('takePiece', 'silence');
  await rider.tap('Back up now');
  await expect(rider.control('progressbar', 'Uploading…')).toBeVisible();
  await page.reload();
  await expect(rider.text('The app was closed while it ran')).toBeVisible();

  drive.mend();
  drive.signIn.refreshTokens.clear();
  await rider.tap('Open Backup');
  await expect(rider.text('Sign-in expired')).toBeVisible();
  await answerConsent(page, rider, 'Deny');
  await expect(rider.button('Sign in again')).toBeEnabled();
  expect(drive.folder.files).toHaveLength(1);
  expect(recordsOf(await rider.stored())).toEqual(recordsOf(before));

  await answerConsent(page, rider, 'Allow');
  await rider.tap('Back up now');
  await expect(rider.rows('backup-row')).toHaveCount(2);

  await rider.tap('Disconnect');
  await rider.tap('Disconnect this phone');
  await expect(rider.text('Not connected')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/fake-(refresh|access)-token/);
});
