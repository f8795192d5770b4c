import {
  getNotificationPath,
  NOTIFICATION_KINDS,
  type NotificationKind,
  type NotificationTarget,
} from '@nearpost/domain';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createNotification, getNotifications } from '../../../../server/testing/factories/notifications';
import { createPlayer } from '../../../../server/testing/factories/players';
import { signIn } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { SCENARIOS } from './scenarios';

const server = setUpServer();

async function causeNotification(kind: NotificationKind) {
  const player = await SCENARIOS[kind].causeNotification(server);
  const notification = (await getNotifications(player)).find((candidate) => candidate.kind === kind)!;
  return { player, notification };
}

async function expectTargetScreen(kind: NotificationKind) {
  expect(await screen.findByRole('heading', { name: SCENARIOS[kind].heading })).toBeVisible();
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  expect(screen.queryByText(/No longer available|You can’t open this|Couldn’t load this/)).toBeNull();
}

describe.each(NOTIFICATION_KINDS)('the target of a notification of kind %s', (kind) => {
  it('opens from its row', async () => {
    const { player, notification } = await causeNotification(kind);
    await launchApp(server, { player, path: '/notifications' });

    await fireEventAsync.press(await screen.findByText(notification.title));

    await expectTargetScreen(kind);
  });

  it('opens from a cold start, after sign-in', async () => {
    const { player, notification } = await causeNotification(kind);
    await launchApp(server, { path: getNotificationPath(notification) });

    await signIn(player);

    await expectTargetScreen(kind);
  });
});

describe('a deleted target', () => {
  it.each<NotificationTarget>([
    'match',
    'match_chat',
    'match_formation',
    'team',
    'team_applicants',
    'team_offers',
    'offer',
  ])('shows "No longer available" for %s', async (target) => {
    const player = await createPlayer(server);
    const notification = await createNotification(server, player, { target });

    await launchApp(server, { player, path: getNotificationPath(notification) });

    expect(await screen.findByText('No longer available')).toBeVisible();
  });
});
