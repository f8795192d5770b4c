import {
  createSquadMatch,
  buildFormationInput,
  saveFormation,
} from '../../server/testing/factories/formations';
import { createPlayer } from '../../server/testing/factories/players';
import { addTeamMember } from '../../server/testing/factories/teams';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { setOnline } from '../support/phone';

test('formation editor', async ({ demo, openApp }) => {
  const page = await openApp({
    player: 'Sam',
    path: `/matches/${demo.matches.roversVersusDockside.id}/formation`,
  });
  await expect(page.getByRole('button', { name: 'Goalkeeper: Mina' })).toBeVisible();
  await page.getByRole('button', { name: 'Place Kofi' }).click();
  await captureScreen(page, 'formation-editor');

  await page.getByRole('button', { name: 'Goalkeeper: Mina' }).click();
  await captureScreen(page, 'formation-player-picker');
});

test('read-only formation', async ({ demo, openApp }) => {
  const page = await openApp({
    player: 'Amara',
    path: `/matches/${demo.matches.roversVersusDockside.id}/formation`,
  });
  await expect(page.getByLabel('Goalkeeper: Mina')).toBeVisible();
  await captureScreen(page, 'formation-read-only');
});

test('formation that is not shared yet', async ({ demo, openApp }) => {
  const page = await openApp({
    player: 'Freya',
    path: `/matches/${demo.matches.roversVersusDockside.id}/formation`,
  });
  await expect(page.getByText('No formation yet')).toBeVisible();
  await captureScreen(page, 'formation-empty');
});

test('densest presets with long names', async ({ server, openApp }) => {
  const { match, homeLeader, homeTeam } = await createSquadMatch(server);
  const players = await Promise.all(
    Array.from({ length: 11 }, () => createPlayer(server, { nickname: 'Maximiliana Wolfeschlegelstein' })),
  );
  for (const player of players) await addTeamMember(server, homeTeam, player);
  await saveFormation(homeLeader, match, buildFormationInput(players, '3-5-2'));

  const page = await openApp({ player: homeLeader, path: `/matches/${match.id}/formation` });
  await expect(page.getByRole('radio', { name: '3-5-2' })).toBeChecked();
  await captureScreen(page, 'formation-long-names-widest');

  await page.getByRole('radio', { name: '4-2-3-1' }).click();
  await captureScreen(page, 'formation-long-names-deepest');

  await setOnline(page, false);
  await captureScreen(page, 'formation-offline');
});

test('futsal formation before the first save', async ({ server, openApp }) => {
  const { match, homeLeader } = await createSquadMatch(server, { sport: 'futsal' });
  const page = await openApp({ player: homeLeader, path: `/matches/${match.id}/formation` });
  await expect(page.getByRole('radio', { name: '1-2-1' })).toBeChecked();
  await captureScreen(page, 'formation-futsal');
});
