import { CATALOGUES } from '@/i18n';
import { sampleGarage } from '@/testing/sampleGarage';
import { expect, test } from './fixtures';
import { tour } from './tour';

// The `rider` fixture fails any test in which a request leaves the app's origin.
test('once loaded, every screen works with the network off and asks for nothing', async ({
  page,
  context,
  rider,
}) => {
  await rider.start(sampleGarage);
  await rider.rows('garage-card').first().waitFor();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const requests = [];
  page.on('request', (request) => request.url().startsWith('http') && requests.push(request.url()));

  await tour(rider, CATALOGUES.en(), async (screen) => {
    if (screen === 'export') {
      await rider.tap('CSV', 'radio');
      const [download] = await Promise.all([page.waitForEvent('download'), rider.tap('Share')]);
      await download.saveAs(test.info().outputPath('history.csv'));
    }
    if (screen === 'import') {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), rider.tap('Choose file')]);
      await chooser.setFiles(test.info().outputPath('history.csv'));
      await expect(rider.text(/already in/i).first()).toBeVisible();
    }
  });
  expect(requests).toEqual([]);
  expect((await rider.stored()).serviceSessions).toHaveLength(sampleGarage.serviceSessions.length + 1);
});
