import { HOUR_MS } from '@nearpost/domain';
import type { Page } from '@playwright/test';

import { createMatch, getInstantAfter } from '../../server/testing/factories/matches';
import { createPlayer } from '../../server/testing/factories/players';
import { createRecord } from '../../server/testing/factories/records';
import { createStadium } from '../../server/testing/factories/stadiums';
import { failRequests } from '../../server/testing/interceptors';
import { pressButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { setOnline } from '../support/phone';
import { closeWatchSimulator, openWatchSimulator } from '../support/watch';

const REPORTS_PATH = '/activity?section=reports';
const LONG_STADIUM_NAME = 'Queen Elizabeth Olympic Park North Pitches';

/** Plays a full match on the watch with the named switches off, and opens its report. */
async function openFullMatchReport(page: Page, disabledSwitchNames: string[] = []) {
  await openWatchSimulator(page);
  for (const name of disabledSwitchNames) await page.getByRole('switch', { name }).uncheck();
  await pressButton(page, 'Play a full match');
  await closeWatchSimulator(page);
  await pressButton(page, /2 goals/);
  await expect(page.getByRole('heading', { name: 'Segment 2' })).toBeVisible();
}

test('report list and full report', async ({ demo: _demo, openApp }) => {
  const page = await openApp({ player: 'Alex', path: REPORTS_PATH });
  await expect(page.getByRole('button', { name: /Canal Side Arena.*3 goals/ })).toBeVisible();
  await expect(page.getByText('Pending')).toHaveCount(0);
  await captureScreen(page, 'reports-list');

  await pressButton(page, /2 goals/);
  await expect(page.getByRole('heading', { name: 'Heat map' })).toBeVisible();
  await captureScreen(page, 'report-full', { height: 1240 });

  await pressButton(page, 'Report options');
  await captureScreen(page, 'report-menu');
  await pressButton(page, 'Unlink from match');
  await page.getByText('Report unlinked').click();
  await pressButton(page, 'Report options');
  await pressButton(page, 'Link to a match');
  await expect(page.getByRole('dialog').getByText('Marsh Rovers v Dockside')).toBeVisible();
  await captureScreen(page, 'report-link-match');
});

for (const [name, disabledSwitchNames] of Object.entries({
  'heart-rate-only': ['GPS'],
  'gps-only': ['Heart rate sensor'],
  'events-only': ['Permissions granted'],
})) {
  test(`report with ${name}`, async ({ server, openApp }) => {
    const page = await openApp({ player: await createPlayer(server), path: REPORTS_PATH });
    await openFullMatchReport(page, disabledSwitchNames);
    await captureScreen(page, `report-${name}`, { height: 1120 });
  });
}

test('empty list and a report without an owner', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Browse matches as a guest');
  for (const name of ['My Activity', 'Reports']) await page.getByRole('tab', { name }).click();
  await expect(page.getByText('No reports yet')).toBeVisible();
  await captureScreen(page, 'reports-empty');

  await setOnline(page, false);
  await openFullMatchReport(page);
  await captureScreen(page, 'report-guest-offline');
  await pressButton(page, 'Report options');
  await pressButton(page, 'Delete report');
  await captureScreen(page, 'report-delete');
});

test('unreadable watch record', async ({ server, openApp }) => {
  const player = await createPlayer(server);
  await createRecord(player);
  const page = await openApp({ player, path: REPORTS_PATH });
  await expect(page.getByText('Watch recording')).toBeVisible();
  await openWatchSimulator(page);
  await pressButton(page, 'Send a malformed record');
  await closeWatchSimulator(page);
  await expect(page.getByText(/couldn’t be read/)).toBeVisible();
  await captureScreen(page, 'reports-import-failure');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'reports-discard');
});

test('failed restore', async ({ server, openApp }) => {
  failRequests(server, /^GET \/records/);
  const page = await openApp({ player: await createPlayer(server), path: REPORTS_PATH });
  await expect(page.getByText('No reports on this phone')).toBeVisible();
  await captureScreen(page, 'reports-restore-failure');
});

test('database that does not open', async ({ server, openApp }) => {
  const player = await createPlayer(server);
  const record = await createRecord(player);
  const page = await openApp({ player, path: REPORTS_PATH });
  const listUrl = new URL(REPORTS_PATH, page.url()).href;
  // Another tab takes the database's file lock.
  await page.goto('about:blank');
  const lockingPage = await page.context().newPage();
  await lockingPage.goto(listUrl);
  await expect(lockingPage.getByText('Watch recording')).toBeVisible();

  for (const [name, path] of Object.entries({
    'reports-error': REPORTS_PATH,
    'report-error': `/reports/${record.id}`,
  })) {
    await page.goto(new URL(path, listUrl).href);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, name);
  }
});

test('phone recorder', async ({ server, openApp }) => {
  const page = await openApp({ player: await createPlayer(server), path: REPORTS_PATH });
  await pressButton(page, 'Record a match');
  await captureScreen(page, 'recorder-ready');

  for (const name of ['Kick off', 'Goal, 0 so far', 'Assist, 0 so far']) await pressButton(page, name);
  await captureScreen(page, 'recorder-playing');
  await pressButton(page, 'Back');
  await captureScreen(page, 'recorder-bar');

  await pressButton(page, 'Return to your recording');
  await pressButton(page, 'Break');
  await captureScreen(page, 'recorder-break');
  await pressButton(page, 'End');
  await captureScreen(page, 'recorder-end');
});

test('watch simulator', async ({ server, openApp }) => {
  const player = await createPlayer(server);
  const stadium = await createStadium(player, { name: LONG_STADIUM_NAME });
  await createMatch(server, player, { stadiumId: stadium.id, startAt: getInstantAfter(server, 3 * HOUR_MS) });
  const page = await openApp({ player, path: REPORTS_PATH });
  const face = await openWatchSimulator(page);
  await expect(face.getByText('Ready')).toBeVisible();
  await pressButton(page, 'Play a full match');
  await captureScreen(page, 'watch-tile');

  await pressButton(page, 'Record');
  await captureScreen(page, 'watch-start', { height: 480 });
  await pressButton(page, 'Start');
  await captureScreen(page, 'watch-playing', { height: 480 });
  await pressButton(page, 'Break');
  await captureScreen(page, 'watch-break', { height: 480 });

  await closeWatchSimulator(page);
  await captureScreen(page, 'reports-long-name');
});
