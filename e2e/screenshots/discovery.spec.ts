import type { Page } from '@playwright/test';

import { addParticipant } from '../../server/testing/factories/applications';
import { createMatch, createTeamMatch } from '../../server/testing/factories/matches';
import { createPlayer } from '../../server/testing/factories/players';
import { LOS_ANGELES } from '../../server/testing/factories/regions';
import { createStadium } from '../../server/testing/factories/stadiums';
import { createTeam } from '../../server/testing/factories/teams';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { setOnline } from '../support/phone';

function selectDate(page: Page, dayOffset: number) {
  return page.getByRole('radiogroup', { name: 'Match date' }).getByRole('radio').nth(dayOffset).click();
}

test('Matches', async ({ demo: _demo, openApp }) => {
  const page = await openApp({ player: 'Alex' });
  await selectDate(page, 1);
  await page.getByText('Marsh Rovers v Dockside').waitFor();
  await captureScreen(page, 'matches');

  await page.getByRole('button', { name: 'Region: London' }).click();
  await page.getByText('Slough').waitFor();
  await captureScreen(page, 'region-picker');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('button', { name: 'Filter by sport' }).click();
  await page.getByRole('radio', { name: 'Soccer' }).click();
  await page.getByRole('radio', { name: 'Mercenary' }).click();
  await selectDate(page, 0);
  await captureScreen(page, 'matches-filtered');

  await selectDate(page, 1);
  await setOnline(page, false);
  await captureScreen(page, 'matches-offline');
});

test('Matches when empty and with long names', async ({ server, openApp }) => {
  const [host, rival] = [
    await createPlayer(server, { homeRegion: LOS_ANGELES.id }),
    await createPlayer(server),
  ];
  const { id: stadiumId } = await createStadium(host, {
    name: 'Wolfeschlegelsteinhausen Memorial Recreation Ground',
    address: '12345 North Figueroa Boulevard, Highland Park',
    lat: LOS_ANGELES.lat,
    lng: LOS_ANGELES.lng + 0.02,
  });
  const team = await createTeam(host, { name: 'Wolverhampton Sunday Wanderers' });
  const slots = (['GK', 'DF', 'MF', 'FW'] as const).map((position) => ({ side: 'home' as const, position }));
  const match = await createTeamMatch(server, host, team, { stadiumId, slots });
  await createTeam(rival, { name: 'Borussia Mönchengladbach Fans' });
  await addParticipant(host, rival, match, { kind: 'team' });
  await createMatch(server, host, { stadiumId });

  const page = await openApp({ player: host, locationPermission: 'denied' });
  await page.getByText('No matches on this date').waitFor();
  await captureScreen(page, 'matches-empty');

  await page.getByRole('button', { name: /^Next match/ }).click();
  await captureScreen(page, 'matches-long-names');
});

test('Map', async ({ demo: _demo, openApp }) => {
  const page = await openApp({ player: 'Alex', locationPermission: 'denied' });
  await selectDate(page, 1);
  await page.getByRole('tab', { name: 'Map' }).click();
  const pin = page.getByRole('button', { name: /^Lea Meadow, \d+ match/ });
  await pin.waitFor();
  await captureScreen(page, 'map');

  await pin.click();
  await page.getByRole('heading', { name: 'Lea Meadow' }).waitFor();
  await captureScreen(page, 'map-pin-sheet');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Show as a list' }).click();
  await captureScreen(page, 'map-list');

  await page.getByRole('button', { name: 'Show as a map' }).click();
  for (let dragCount = 0; dragCount < 2; dragCount += 1) {
    await page.mouse.move(20, 300);
    await page.mouse.down();
    await page.mouse.move(370, 300, { steps: 10 });
    await page.mouse.up();
  }
  await page.getByText('No matches in this area').waitFor();
  await captureScreen(page, 'map-empty');
});
