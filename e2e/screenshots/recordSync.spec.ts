import { HOUR_MS } from '@nearpost/domain';
import type { Page } from '@playwright/test';

import { createPlayer } from '../../server/testing/factories/players';
import { createRecord, createRecordWithSamples } from '../../server/testing/factories/records';
import { failRequests } from '../../server/testing/interceptors';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { setOnline } from '../support/phone';
import { closeWatchSimulator, openWatchSimulator } from '../support/watch';

const CONSENT_SWITCH = { name: 'Upload heart rate and GPS' };

async function openReportSync(page: Page) {
  await page.getByRole('button', { name: /Report sync/i }).click();
  await expect(page.getByRole('switch', CONSENT_SWITCH)).toBeVisible();
}

async function clickSimulatorButtons(page: Page, ...names: string[]) {
  await openWatchSimulator(page);
  for (const name of names) await page.getByRole('button', { name }).click();
  await closeWatchSimulator(page);
}

test('failed upload and opt-in', async ({ server, openApp }) => {
  const player = await createPlayer(server);
  await Promise.all(Array.from({ length: 11 }, () => createRecord(player)));
  failRequests(server, /^POST \/records/);
  const page = await openApp({ player, path: '/profile' });
  await page.clock.install();
  await openReportSync(page);
  await clickSimulatorButtons(page, 'Play a full match');
  await expect(async () => {
    await page.clock.fastForward(HOUR_MS);
    await expect(page.getByText('11 synced · 1 failed')).toBeVisible({ timeout: 500 });
  }).toPass();
  await captureScreen(page, 'report-sync');

  await page.getByRole('switch', CONSENT_SWITCH).click();
  await captureScreen(page, 'report-sync-consent');

  await page.getByRole('button', { name: 'Allow upload' }).click();
  server.setInterceptor(null);
  await page.getByRole('button', { name: 'Retry sync' }).click();
  await expect(page.getByText('12 synced')).toBeVisible();
  await captureScreen(page, 'report-sync-opted-in');
});

test('server copies and offline opt-out', async ({ server, openApp }) => {
  const player = await createPlayer(server, { healthSyncConsent: true });
  await Promise.all([createRecordWithSamples(player), createRecordWithSamples(player)]);
  const page = await openApp({ player, path: '/profile' });
  await openReportSync(page);
  await expect(page.getByText('2 synced')).toBeVisible();
  await page.getByRole('button', { name: 'Delete server copies' }).click();
  await captureScreen(page, 'report-sync-delete-copies');
  await page.getByRole('button', { name: 'Not now' }).click();

  await setOnline(page, false);
  await page.getByRole('switch', CONSENT_SWITCH).click();
  await expect(page.getByText(/uploads have stopped/)).toBeVisible();
  await captureScreen(page, 'report-sync-offline', { height: 960 });
});

test('unreadable payloads and no watch', async ({ server, openApp }) => {
  const page = await openApp({ player: await createPlayer(server), path: '/profile' });
  await openReportSync(page);
  await clickSimulatorButtons(page, 'Send a malformed record', 'Send a newer-version record');
  await openWatchSimulator(page);
  await page.getByRole('switch', { name: 'Phone supports Wear OS' }).uncheck();
  await closeWatchSimulator(page);

  await expect(page.getByText('A Wear OS watch is needed')).toBeVisible();
  await captureScreen(page, 'report-sync-no-watch');
});
