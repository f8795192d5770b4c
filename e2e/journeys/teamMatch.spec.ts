import { DAY_MS } from '@nearpost/domain';

import { createPlayer } from '../../server/testing/factories/players';
import { createTeam } from '../../server/testing/factories/teams';
import { pressButton, pressTab, selectNewStadium, signUp, waitForText } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('a new team recruits, hosts a match, records the result and changes leader on account deletion', async ({
  server,
  openApp,
}) => {
  const awayLeader = await createPlayer(server, { nickname: 'Diego' });
  await createTeam(awayLeader, { name: 'Dockside' });
  const rival = await openApp({ player: awayLeader, path: '/activity' });
  const homeLeader = await createPlayer(server, { nickname: 'Sam' });
  const leader = await openApp({ player: homeLeader, path: '/team' });
  const freeAgent = await createPlayer(server, { nickname: 'Amara', isFreeAgent: true });
  const member = await openApp({ player: freeAgent, path: '/team' });

  await test.step('create the team and sign a free agent', async () => {
    await pressButton(leader, 'Create a team');
    await leader.getByLabel('Team name').fill('Marsh Rovers');
    await pressButton(leader, 'Create team');
    await pressButton(leader, 'FA Scout');
    await pressButton(leader, 'Send offer to Amara');
    await pressButton(leader, 'Send offer');
    await pressButton(member, /Offer to join/);
    await pressButton(leader, 'Back');
    await pressButton(member, 'Accept offer');
    await waitForText(leader, '2 players');
  });

  await test.step('post a match whose invitation the rival accepts', async () => {
    await pressButton(leader, 'Create match');
    await pressButton(leader, /^Invite an opponent/);
    await pressButton(leader, /Dockside/);
    await pressButton(leader, 'Continue');
    await selectNewStadium(leader, 'Rooftop Five');
    await pressButton(leader, 'Continue');
    await pressButton(leader, 'Increase home Goalkeeper');
    await pressButton(leader, 'Continue');
    await pressButton(leader, 'Post match');
    await pressButton(rival, 'Accept invitation');
    await waitForText(leader, 'Opponent · Dockside');
  });

  await test.step("fill the mercenary slot with a guest who follows the match's link", async () => {
    const mercenary = await openApp({ path: new URL(leader.url()).pathname });
    await signUp(mercenary, 'Theo');
    await pressButton(mercenary, 'Apply as home goalkeeper');
    await pressButton(leader, 'Manage match');
    await pressButton(leader, 'Approve Theo');
    await waitForText(mercenary, 'You’re in · Home goalkeeper');
  });

  await test.step('share a formation', async () => {
    await pressButton(leader, 'Back');
    await pressButton(leader, 'Formation');
    await pressButton(leader, 'Place Theo');
    await pressButton(leader, 'Save and share');
    await pressButton(member, /^Formation for/);
    await expect(member.getByLabel('Goalkeeper: Theo')).toBeVisible();
  });

  await test.step('enter the score after the match', async () => {
    await pressButton(leader, 'Back');
    server.clock.advanceTime(2 * DAY_MS);
    await leader.clock.setSystemTime(server.clock.now());
    await rival.clock.setSystemTime(server.clock.now());
    await pressButton(leader, 'Manage match');
    await pressButton(leader, 'Increase Marsh Rovers goals');
    await pressButton(leader, 'Save score');
    await waitForText(rival, 'Final score 1–0');
  });

  await test.step("delete the leader's account", async () => {
    await pressButton(leader, 'Back');
    await pressButton(leader, 'Back');
    await pressTab(leader, 'Profile');
    await pressButton(leader, 'Delete account');
    await pressButton(leader, 'Delete my account');
    await leader.getByLabel('Password', { exact: true }).fill(homeLeader.password);
    await pressButton(leader, 'Delete for good');
    await pressButton(member, 'Back');
    await waitForText(member, 'Leader tools');
    await waitForText(member, 'Won 1–0');
  });
});
