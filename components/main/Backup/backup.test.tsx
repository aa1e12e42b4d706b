import { screen } from '@testing-library/react-native';
import { diaryOf } from '@/testing/diaries';
import { renderApp, tap } from '@/testing/renderApp';

test('a rider buys the full version, connects Drive, sees a failure and restores a backup', async () => {
  const app = await renderApp({ diary: diaryOf() });
  await tap('Settings', 'tab');
  await tap('Backup');
  await tap('Buy');
  await tap('Done');
  await tap('Backup');
  await tap('Connect Google Drive');
  await screen.findByText(/^No backups yet/);

  app.services.drive.fault = 'full';
  await tap('Back up now');
  await screen.findByText(/Your Google Drive is full/);

  app.services.drive.fault = undefined;
  await tap('Back up now');
  await screen.findByText('Backed up');
  await tap(/^Restore the backup of/);
  await tap('Replace and restore');
  await screen.findByText('The diary that was replaced');
  expect(app.diary().bikes).toHaveLength(1);
  expect(screen.queryByText(/Your Google Drive is full/)).toBeNull();
});
