import { applyToMatch } from '../../server/testing/factories/applications';
import { createTeamMatch } from '../../server/testing/factories/matches';
import { createPlayer } from '../../server/testing/factories/players';
import { applyToTeam, createRecruitPost, sendOffer } from '../../server/testing/factories/recruitment';
import { createTeam, createTeamWithLeader } from '../../server/testing/factories/teams';
import { failRequests, suspendRequests } from '../../server/testing/interceptors';
import type { TestServer } from '../../server/testing/testServer';
import { pressButton } from '../support/actions';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { setOnline } from '../support/phone';

const LONG_NICKNAME = 'Maximiliana Featherstonehaughs';
const SCREEN_DATA_PATTERN = /^GET (?!\/regions|\/users\/me$)/;

async function createLongNameFixture(server: TestServer) {
  const createLongNamedPlayer = () => createPlayer(server, { nickname: LONG_NICKNAME, isFreeAgent: true });
  const leader = await createLongNamedPlayer();
  const team = await createTeam(leader, { name: 'Walthamstow Wanderers Athletic' });
  const match = await createTeamMatch(server, leader, team, { slots: [{ side: 'home', position: 'GK' }] });
  const offer = await sendOffer(leader, team, await createLongNamedPlayer());
  const applicant = await createLongNamedPlayer();
  await applyToTeam(applicant, team);
  await applyToMatch(applicant, match);
  await createRecruitPost(leader, team);
  return { leader, team, match, offer };
}

type DataScreen = {
  name: string;
  getPath(fixture: Awaited<ReturnType<typeof createLongNameFixture>>): string;
};

const DATA_SCREENS: DataScreen[] = [
  { name: 'matches', getPath: () => '/' },
  { name: 'team', getPath: () => '/team' },
  { name: 'activity', getPath: () => '/activity' },
  { name: 'notifications', getPath: () => '/notifications' },
  { name: 'match', getPath: ({ match }) => `/matches/${match.id}` },
  { name: 'chat', getPath: ({ match }) => `/matches/${match.id}/chat` },
  { name: 'formation', getPath: ({ match }) => `/matches/${match.id}/formation` },
  { name: 'team-detail', getPath: ({ team }) => `/teams/${team.id}` },
  { name: 'applicants', getPath: ({ team }) => `/teams/${team.id}/applicants` },
  { name: 'sent-offers', getPath: ({ team }) => `/teams/${team.id}/offers` },
  { name: 'offer', getPath: ({ offer }) => `/offers/${offer.id}` },
  { name: 'player', getPath: ({ leader }) => `/players/${leader.id}` },
];

for (const { name, getPath } of DATA_SCREENS) {
  test(`states of ${name}`, async ({ server, openApp }) => {
    const fixture = await createLongNameFixture(server);
    failRequests(server, SCREEN_DATA_PATTERN);
    const page = await openApp({ player: fixture.leader, path: getPath(fixture) });
    const skeleton = page.getByRole('progressbar', { name: 'Loading' });
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(page, `state-${name}-error`);

    await setOnline(page, false);
    await pressButton(page, 'Retry');
    await captureAfterText(page, 'Nothing saved yet', `state-${name}-offline`);

    const resumeRequests = suspendRequests(server, SCREEN_DATA_PATTERN);
    await setOnline(page, true);
    await skeleton.waitFor();
    await captureScreen(page, `state-${name}-loading`);

    resumeRequests();
    await skeleton.first().waitFor({ state: 'hidden' });
    await captureScreen(page, `state-${name}-long-names`);
  });
}

test('error banners of Map and Profile', async ({ server, openApp }) => {
  const player = await createPlayer(server);
  failRequests(server, SCREEN_DATA_PATTERN);

  await captureAfterText(await openApp({ player, path: '/map' }), 'Retry', 'state-map-error');
  await captureAfterText(await openApp({ player, path: '/profile' }), 'Retry', 'state-profile-error');
});

test('empty recruitment lists', async ({ server, openApp }) => {
  const findPage = await openApp({ player: await createPlayer(server), path: '/team' });
  await pressButton(findPage, 'Find a team');
  await captureAfterText(findPage, 'No open soccer teams here', 'state-find-team-empty');

  const { leader, team } = await createTeamWithLeader(server);
  const applicantsPage = await openApp({ player: leader, path: `/teams/${team.id}/applicants` });
  await captureAfterText(applicantsPage, 'No one is waiting', 'state-applicants-empty');

  const offersPage = await openApp({ player: leader, path: `/teams/${team.id}/offers` });
  await captureAfterText(offersPage, 'No offers yet', 'state-sent-offers-empty');
});
