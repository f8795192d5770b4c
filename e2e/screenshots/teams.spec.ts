import sharp from 'sharp';

import { createPlayer } from '../../server/testing/factories/players';
import { applyToTeam } from '../../server/testing/factories/recruitment';
import { addTeamMember, createTeam } from '../../server/testing/factories/teams';
import { pressButton } from '../support/actions';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { setOnline } from '../support/phone';

test('leader screens', async ({ demo, openApp }) => {
  const page = await openApp({ player: demo.players.Sam.nickname, path: '/team' });
  await captureAfterText(page, 'Recent results', 'team-home');
  await captureScreen(page, 'team-home-full', { height: 2700 });

  await pressButton(page, /^Applicants/);
  await captureAfterText(page, 'Hana', 'team-applicants');
  await pressButton(page, 'Back');

  await pressButton(page, 'FA Scout');
  await captureAfterText(page, 'Mateo', 'team-scout');
  await pressButton(page, 'Send offer to Mateo');
  await captureAfterText(page, 'Offer to Mateo', 'team-offer-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Sent offers');
  await captureAfterText(page, 'Zara', 'team-sent-offers');
  await pressButton(page, 'Back');

  await pressButton(page, /Friendly Saturday side/);
  await captureAfterText(page, 'Positions you need', 'team-recruit-post');
  await pressButton(page, 'Back');

  await pressButton(page, 'Manage Mina');
  await captureAfterText(page, 'Make leader', 'team-member-menu');
});

test('free agent screens', async ({ demo, openApp }) => {
  const page = await openApp({ player: demo.players.Theo.nickname, path: '/team' });
  await captureAfterText(page, 'Offer to join', 'team-none');

  await pressButton(page, /Offer to join/);
  await captureAfterText(page, 'From the leader', 'team-offer');
  await pressButton(page, 'Back');

  await pressButton(page, 'Find a team');
  await captureAfterText(page, 'Peckham Wanderers', 'team-find');
  await pressButton(page, /^Dockside/);
  await captureAfterText(page, 'Recruiting', 'team-detail');

  await setOnline(page, false);
  await captureAfterText(page, 'Showing what’s saved', 'team-offline');
});

test('new team with a logo', async ({ server, openApp }) => {
  const page = await openApp({ player: await createPlayer(server), path: '/team' });
  const svg = '<svg width="80" height="80"><circle cx="40" cy="40" r="24" fill="gold"/></svg>';
  const buffer = await sharp(Buffer.from(svg)).flatten({ background: 'navy' }).png().toBuffer();

  await pressButton(page, 'Create a team');
  await page.getByLabel('Team name').fill('Lantern FC');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a logo');
  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await captureAfterText(page, 'Change logo', 'team-create');

  await pressButton(page, 'Create team');
  await captureAfterText(page, 'Nothing scheduled', 'team-home-new', 1100);
  await pressButton(page, 'FA Scout');
  await captureAfterText(page, 'No free agents here', 'team-scout-empty');
});

test('long names', async ({ server, openApp }) => {
  const createLongNamedPlayer = () =>
    createPlayer(server, {
      nickname: 'Maximiliana Featherstonehaughs',
      positions: ['GK', 'DF', 'MF', 'FW'],
      isFreeAgent: true,
    });
  const leader = await createLongNamedPlayer();
  const team = await createTeam(leader, { name: 'Walthamstow Wanderers Athletic' });
  await addTeamMember(server, team, await createLongNamedPlayer());
  await applyToTeam(await createLongNamedPlayer(), team);

  const page = await openApp({ player: leader, path: '/team' });
  await captureAfterText(page, 'Nothing scheduled', 'team-home-long-names', 1300);
  await pressButton(page, 'FA Scout');
  await captureAfterText(page, 'Send offer', 'team-scout-long-names');
});
