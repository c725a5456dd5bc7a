import { screen, waitFor } from '@testing-library/react-native';

import { NOW, TODAY } from '@test/builders';
import { openSettings } from '@test/openSettings';
import { pressControl } from '@test/renderApp';

async function startOfflineExport() {
  const app = await openSettings();
  app.api.setRoute('GET /account/export', () => ({ exportedAt: NOW, tables: {} }));
  app.api.isReachable = false;
  await pressControl(/Export your data/);
  await pressControl('Create export');
  return app;
}

test('an offline export names the cause of its failure', async () => {
  await startOfflineExport();

  expect(screen.getByText(/Haru can't connect/)).toBeOnTheScreen();
});

test('a retry after reconnecting shares the archive', async () => {
  const { api, services } = await startOfflineExport();
  api.isReachable = true;

  await pressControl('Try again');

  await waitFor(() =>
    expect(services.fileSharing.sharedFiles).toMatchObject([{ name: `haru-${TODAY}.zip` }]),
  );
});
