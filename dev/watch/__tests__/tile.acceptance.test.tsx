import { DAY_MS, HOUR_MS } from '@nearpost/domain';
import { renderAsync, screen, waitFor } from '@testing-library/react-native';

import { formatTime } from '@/lib/dateFormats';

import { pressButton, pressControl } from '../../../mobile/testing/actions';
import { launchApp } from '../../../mobile/testing/launchApp';
import { setUpServer } from '../../../mobile/testing/setUpServer';
import { createMatch, getInstantAfter } from '../../../server/testing/factories/matches';
import { createPlayer } from '../../../server/testing/factories/players';
import { WatchSimulator } from '../WatchSimulator';

const server = setUpServer();

/** Runs the app until it has sent the watch a match that starts after `offsetMs`, then shows the watch. */
async function showWatchWithMatch(offsetMs: number) {
  const player = await createPlayer(server, { nickname: 'Robin' });
  const match = await createMatch(server, player, { startAt: getInstantAfter(server, offsetMs) });
  const { watch } = await launchApp(server, { player });
  await waitFor(() => expect(watch.store.getState().context.schedule).toHaveLength(1));

  await screen.unmountAsync();
  await renderAsync(<WatchSimulator watch={watch} />);
  return { watch, match };
}

describe('tile readiness', () => {
  it('shows Ready with the time of a match that starts in 3 hours', async () => {
    const { match } = await showWatchWithMatch(3 * HOUR_MS);

    expect(screen.getByText('● Ready')).toBeVisible();
    expect(screen.getByText(formatTime(match.startAt, match.stadium.timeZone))).toBeVisible();
  });

  it('opens recording for that match when tapped', async () => {
    const { watch, match } = await showWatchWithMatch(3 * HOUR_MS);

    await pressButton('Record');
    await screen.findByText('Recording as Robin');
    await pressButton('Start');

    expect(watch.store.getState().recording).toMatchObject({ matchId: match.id });
  });
});

it.each([
  { switchName: 'Permissions granted', expectedReason: 'Permissions needed' },
  { switchName: 'Paired', expectedReason: 'Phone not paired' },
])('shows "$expectedReason" when "$switchName" is off', async ({ switchName, expectedReason }) => {
  await showWatchWithMatch(3 * HOUR_MS);

  await pressControl('switch', switchName);

  expect(screen.getByText(expectedReason)).toBeVisible();
});

it('shows the reason when the next match is more than 24 hours away', async () => {
  await showWatchWithMatch(2 * DAY_MS);

  expect(screen.getByText('No match in 24 hours')).toBeVisible();
});

it('prompts for sign-in when the phone has no session', async () => {
  const { watch } = await launchApp(server);
  await screen.unmountAsync();

  await renderAsync(<WatchSimulator watch={watch} />);

  expect(screen.getByText('Sign in on your phone')).toBeVisible();
});
