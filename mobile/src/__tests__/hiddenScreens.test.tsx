import { screen, waitFor } from '@testing-library/react-native';

import { applyToMatch } from '../../../server/testing/factories/applications';
import { getLondonDate } from '../../../server/testing/factories/discovery';
import { createGeneralMatchWithPlayer } from '../../../server/testing/factories/matches';
import { createPlayer } from '../../../server/testing/factories/players';
import { filterRequests, suspendRequests } from '../../../server/testing/interceptors';
import { pressButton, pressTab } from '../../testing/actions';
import { launchApp } from '../../testing/launchApp';
import { setUpServer } from '../../testing/setUpServer';
import { selectDate } from '../discovery/__tests__/selectDate';

const server = setUpServer();

describe('a list that was covered during a write', () => {
  const PENDING_CARD = /Any position, Pending$/;
  const WITHDRAWN_CARD = /Withdrawn$/;

  async function withdrawAboveActivityList() {
    const { player, match } = await createGeneralMatchWithPlayer(server);
    await applyToMatch(player, match);
    const app = await launchApp(server, { player, path: '/activity' });
    await pressButton(PENDING_CARD);
    await pressButton('Withdraw application');
    await pressButton('Withdraw');
    await screen.findByText('Apply to play');
    return app;
  }

  it('shows the change on return', async () => {
    await withdrawAboveActivityList();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: WITHDRAWN_CARD })).toBeOnTheScreen();
  });

  it('shows its rows instead of a skeleton while it refetches', async () => {
    await withdrawAboveActivityList();
    const resumeRequests = suspendRequests(server, /^GET \/users\/me\/activity/);

    await pressButton('Back');

    expect(screen.getByRole('button', { name: PENDING_CARD })).toBeOnTheScreen();
    resumeRequests();
    await screen.findByRole('button', { name: WITHDRAWN_CARD });
  });

  it('shows its cached rows on an offline return', async () => {
    const app = await withdrawAboveActivityList();
    await app.setOnline(false);

    await pressButton('Back');

    expect(screen.getByRole('button', { name: PENDING_CARD })).toBeOnTheScreen();
  });

  it('shows the change when the phone reconnects after an offline return', async () => {
    const app = await withdrawAboveActivityList();
    await app.setOnline(false);
    await pressButton('Back');

    await app.setOnline(true);

    expect(await screen.findByRole('button', { name: WITHDRAWN_CARD })).toBeOnTheScreen();
  });
});

it('loads the hidden match list for a date that is selected on the map', async () => {
  // Beyond the dates that the list prefetches.
  const date = getLondonDate(server, 3);
  await launchApp(server, { player: await createPlayer(server) });
  await screen.findByText('No matches on this date');
  await pressTab('Map');

  await selectDate(date);

  const listPattern = new RegExp(`^GET /matches\\?.*date=${date}`);
  await waitFor(() => expect(filterRequests(server, listPattern)).not.toEqual([]));
});
