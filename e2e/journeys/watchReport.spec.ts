import { readFile } from 'node:fs/promises';

import { createPlayer } from '../../server/testing/factories/players';
import { expect, test } from '../support/fixtures';
import { closeWatchSimulator, openWatchSimulator } from '../support/watch';

test('a match recorded on a disconnected watch becomes a report that exports as GPX', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ player: await createPlayer(server), path: '/activity?section=reports' });
  await expect(page.getByText('No reports yet')).toBeVisible();

  await openWatchSimulator(page);
  await page.getByRole('switch', { name: 'Connected' }).uncheck();
  await page.getByRole('button', { name: 'Play a full match' }).click();
  await expect(page.getByText('Waiting for phone')).toBeVisible();
  await page.getByRole('switch', { name: 'Connected' }).check();
  await closeWatchSimulator(page);

  await page.getByRole('button', { name: /2 goals/ }).click();
  await expect(page.getByRole('button', { name: 'Synced · Health data not uploaded' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Heart rate chart/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Heat map/ })).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Report options' }).click();
  await page.getByRole('button', { name: 'Export GPX' }).click();
  const gpx = await readFile(await (await download).path(), 'utf8');
  const trackPointCount = await page.evaluate(
    (text) => new DOMParser().parseFromString(text, 'application/xml').querySelectorAll('trkpt').length,
    gpx,
  );
  expect(trackPointCount).toBe(4921);
});
