import { addParticipant, applyToMatch } from '../../server/testing/factories/applications';
import {
  createMatch,
  createTeamMatch,
  createTeamMatchWithOpponent,
} from '../../server/testing/factories/matches';
import { createPlayer } from '../../server/testing/factories/players';
import { SEOUL } from '../../server/testing/factories/regions';
import { createStadium } from '../../server/testing/factories/stadiums';
import { createTeam } from '../../server/testing/factories/teams';
import { pressButton } from '../support/actions';
import { captureAfterText } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { setOnline } from '../support/phone';

test('Match Detail for applicants', async ({ openApp, demo: { matches } }) => {
  const mercenary = await openApp({ player: 'Ingrid', path: `/matches/${matches.roversVersusDockside.id}` });
  await captureAfterText(mercenary, 'Apply as away goalkeeper', 'match-mercenary');
  await setOnline(mercenary, false);
  await captureAfterText(mercenary, 'Showing what’s saved', 'match-offline');

  const player = await openApp({ player: 'Alex', path: `/matches/${matches.withApplicants.id}` });
  await captureAfterText(player, 'Apply to play', 'match-general', 1100);
  await pressButton(player, 'Apply to play');
  await pressButton(player, 'Withdraw application');
  await captureAfterText(player, 'Withdraw your application?', 'match-withdraw');

  const rejected = await openApp({ player: 'Theo', path: `/matches/${matches.full.id}` });
  await captureAfterText(rejected, 'This match is full.', 'match-full');
});

test('Match Detail for leaders and members', async ({ openApp, demo: { matches } }) => {
  const rival = await openApp({ player: 'Diego', path: `/matches/${matches.withTeamApplicants.id}` });
  await captureAfterText(rival, 'Apply with Dockside', 'match-team-application');

  const invited = await openApp({ player: 'Diego', path: `/matches/${matches.withInvitation.id}` });
  await captureAfterText(invited, 'Accept', 'match-invitation');

  const member = await openApp({ player: 'Amara', path: `/matches/${matches.roversVersusDockside.id}` });
  await captureAfterText(member, 'Formation', 'match-participant', 1350);
});

test('Manage Match', async ({ openApp, demo: { matches } }) => {
  const host = await openApp({ player: 'Priya', path: `/matches/${matches.withApplicants.id}` });
  await pressButton(host, 'Manage match');
  await captureAfterText(host, 'Confirm match', 'manage-general', 1500);
  await pressButton(host, 'Confirm match');
  await captureAfterText(host, 'Is the match on?', 'manage-confirm');

  const leader = await openApp({ player: 'Sam', path: `/matches/${matches.withTeamApplicants.id}` });
  await pressButton(leader, 'Manage match');
  await captureAfterText(leader, 'Invite an opponent', 'manage-team', 1150);
  await pressButton(leader, /^Add a slot/);
  await captureAfterText(leader, 'Add a mercenary slot', 'manage-add-slot');

  const scorer = await openApp({ player: 'Sam', path: `/matches/${matches.awaitingResult.id}` });
  await pressButton(scorer, 'Manage match');
  await scorer.getByRole('radio', { name: 'No-show' }).last().click();
  await captureAfterText(scorer, 'Save score', 'manage-result');
});

test('Match Detail with long names, another time zone and an overlap', async ({ openApp, server }) => {
  const host = await createPlayer(server, { nickname: 'Maximiliana Featherstonehaugh' });
  const mercenary = await createPlayer(server, {
    nickname: 'Bartholomew Okonkwo-Vandenberg',
    positions: ['GK', 'DF', 'FW'],
  });
  const team = await createTeam(host, { name: 'Wolverhampton Wanderers Legend', sport: 'futsal' });
  const stadium = await createStadium(host, {
    name: 'Mapo Riverside Community Sports Centre',
    lat: SEOUL.lat,
    lng: SEOUL.lng,
  });
  const match = await createTeamMatch(server, host, team, {
    stadiumId: stadium.id,
    slots: [
      { side: 'home', position: 'FW' },
      { side: 'home', position: 'FW' },
      { side: 'home', position: 'FW' },
    ],
  });
  await addParticipant(host, await createPlayer(server, { nickname: 'Anastasia Papadopoulou-Smith' }), match);
  await createMatch(server, mercenary);

  const mercenaryPage = await openApp({ player: mercenary, path: `/matches/${match.id}` });
  await captureAfterText(mercenaryPage, 'Overlaps your', 'match-long-names', 900);

  await applyToMatch(mercenary, match, { slotId: match.slots[1]!.id });
  await captureAfterText(
    await openApp({ player: host, path: '/activity' }),
    '1 waiting',
    'activity-long-names',
  );
});

test('Match Detail for a cancelled match', async ({ openApp, demo: { matches } }) => {
  const page = await openApp({ player: 'Alex', path: `/matches/${matches.cancelled.id}` });
  await captureAfterText(page, 'This match was cancelled.', 'match-cancelled');
});

test('the page behind a shared link', async ({ page, server }) => {
  const { match } = await createTeamMatchWithOpponent(server);
  await page.goto(`${server.url}/share/matches/${match.id}`);
  await captureAfterText(page, 'Open in Nearpost', 'match-share-page');
});

test('Match Detail for an unknown match', async ({ openApp, server }) => {
  const page = await openApp({ player: await createPlayer(server), path: `/matches/${crypto.randomUUID()}` });
  await captureAfterText(page, 'No longer available', 'match-not-found');
});

test('My Activity', async ({ openApp, demo: _demo }) => {
  await captureAfterText(await openApp({ player: 'Priya', path: '/activity' }), '2 waiting', 'activity-host');
  await captureAfterText(
    await openApp({ player: 'Alex', path: '/activity' }),
    'Pending',
    'activity-player',
    1200,
  );
  await captureAfterText(
    await openApp({ player: 'Diego', path: '/activity' }),
    'Invited',
    'activity-leader',
    1200,
  );
});

test('My Activity without content', async ({ openApp, server }) => {
  const guest = await openApp();
  await pressButton(guest, 'Browse matches as a guest');
  await guest.getByRole('tab', { name: 'My Activity' }).click();
  await captureAfterText(guest, 'Keep track', 'activity-guest');
  const player = await createPlayer(server);
  await captureAfterText(await openApp({ player, path: '/activity' }), 'No matches yet', 'activity-empty');
});
