import { waitFor } from '@testing-library/react-native';

import type { TestPlayer } from '../../../../server/testing/factories/players';
import type { TestServer } from '../../../../server/testing/testServer';
import { pressButton, pressTab } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';

/** Launches the app, and waits until the watch knows `player`, so that its records have an owner. */
export async function launchWithWatch(server: TestServer, player: TestPlayer) {
  const app = await launchApp(server, { player });
  await waitFor(() => expect(app.watch.store.getState().context.user?.id).toBe(player.id));
  return app;
}

export async function openReports() {
  await pressTab(/^My Activity/);
  await pressTab('Reports');
}

export async function openReportSync() {
  await pressTab('Profile');
  await pressButton(/Report sync/i);
}
