import { screen, waitFor } from '@testing-library/react-native';

import { applyToMatch, setApplicationStatus } from '../../../../server/testing/factories/applications';
import { connectChatClient, createChatRoom } from '../../../../server/testing/factories/chat';
import { createPlayer } from '../../../../server/testing/factories/players';
import { pressButton } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { sendText } from './chatRoomActions';

const server = setUpServer();

async function openChatAsApplicant() {
  const { host, match } = await createChatRoom(server);
  const applicant = await createPlayer(server, { nickname: 'Callum' });
  const application = await applyToMatch(applicant, match);
  await launchApp(server, { player: applicant, path: `/matches/${match.id}` });
  await pressButton(/^Chat/);
  return { host, match, applicant, application };
}

describe('chat access', () => {
  it('shows "Available after approval" to a pending applicant', async () => {
    await openChatAsApplicant();

    expect(await screen.findByRole('heading', { name: 'Available after approval' })).toBeVisible();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('unlocks on approval, and delivers the applicant’s message to another participant', async () => {
    const { host, match, applicant, application } = await openChatAsApplicant();
    await screen.findByRole('heading', { name: 'Available after approval' });
    const hostClient = await connectChatClient(server, host.accessToken);
    await hostClient.joinRoom(match.id);

    await setApplicationStatus(host, application, 'approved');
    await sendText('See you there');

    await waitFor(() =>
      expect(hostClient.messages).toMatchObject([{ senderId: applicant.id, body: 'See you there' }]),
    );
  });
});
