import type { NotificationKind } from '@nearpost/domain';

import {
  addParticipant,
  applyToMatch,
  inviteTeam,
  setApplicationStatus,
} from '../../../../server/testing/factories/applications';
import { createChatRoom, sendMessage } from '../../../../server/testing/factories/chat';
import {
  buildFormationInput,
  createSquadMatch,
  saveFormation,
} from '../../../../server/testing/factories/formations';
import {
  createMatch,
  createTeamMatchWithOpponent,
  createTeamMatchWithRival,
  updateMatch,
} from '../../../../server/testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { applyToTeam, patchOffer, sendOffer } from '../../../../server/testing/factories/recruitment';
import { addTeamMember, createTeam, sendMemberRemoval } from '../../../../server/testing/factories/teams';
import type { TestServer } from '../../../../server/testing/testServer';

type Scenario = {
  /** A heading of the screen that the notification opens. */
  heading: string | RegExp;
  /** Causes the notification through the API, and returns its recipient. */
  causeNotification(server: TestServer): Promise<TestPlayer>;
};

async function createFullMatch(server: TestServer) {
  const host = await createPlayer(server);
  const approvedPlayer = await createPlayer(server);
  const rejectedPlayer = await createPlayer(server);
  const match = await createMatch(server, host, { capacity: 1 });
  await applyToMatch(rejectedPlayer, match);
  const application = await addParticipant(host, approvedPlayer, match);
  return { approvedPlayer, rejectedPlayer, application };
}

async function createTeamAndFreeAgent(server: TestServer) {
  const leader = await createPlayer(server);
  return {
    leader,
    team: await createTeam(leader),
    player: await createPlayer(server, { isFreeAgent: true }),
  };
}

export const SCENARIOS: Record<NotificationKind, Scenario> = {
  match_request: {
    heading: 'General match',
    causeNotification: async (server) => (await createChatRoom(server)).host,
  },
  approval: {
    heading: 'General match',
    causeNotification: async (server) => (await createChatRoom(server)).player,
  },
  rejection: {
    heading: 'General match',
    causeNotification: async (server) => (await createFullMatch(server)).rejectedPlayer,
  },
  slot_available: {
    heading: 'General match',
    async causeNotification(server) {
      const { approvedPlayer, rejectedPlayer, application } = await createFullMatch(server);
      await setApplicationStatus(approvedPlayer, application, 'withdrawn');
      return rejectedPlayer;
    },
  },
  withdrawal: {
    heading: 'General match',
    async causeNotification(server) {
      const { host, player, application } = await createChatRoom(server);
      await setApplicationStatus(player, application, 'withdrawn');
      return host;
    },
  },
  match_update: {
    heading: 'General match',
    async causeNotification(server) {
      const { host, player, match } = await createChatRoom(server);
      await updateMatch(host, match, { feeNote: '£9 each' });
      return player;
    },
  },
  cancellation: {
    heading: 'General match',
    async causeNotification(server) {
      const { host, player, match } = await createChatRoom(server);
      await updateMatch(host, match, { status: 'cancelled' });
      return player;
    },
  },
  chat: {
    heading: /^(Today|Yesterday)$/,
    async causeNotification(server) {
      const { host, player, match } = await createChatRoom(server);
      await sendMessage(server, host, match.id, 'Bring bibs');
      return player;
    },
  },
  match_invitation: {
    heading: 'Team match',
    async causeNotification(server) {
      const { homeLeader, awayLeader, awayTeam, match } = await createTeamMatchWithRival(server);
      await inviteTeam(homeLeader, match, awayTeam);
      return awayLeader;
    },
  },
  match_result: {
    heading: 'Team match',
    async causeNotification(server) {
      const { homeLeader, awayLeader, match } = await createTeamMatchWithOpponent(server);
      server.clock.setTime(match.endAt);
      await updateMatch(homeLeader, match, { score: { home: 2, away: 1 } });
      return awayLeader;
    },
  },
  formation_update: {
    heading: 'Formation',
    async causeNotification(server) {
      const { homeLeader, member, match } = await createSquadMatch(server);
      await saveFormation(homeLeader, match, buildFormationInput([member]));
      return member;
    },
  },
  team_application: {
    heading: 'Applicants',
    async causeNotification(server) {
      const { leader, team, player } = await createTeamAndFreeAgent(server);
      await applyToTeam(player, team);
      return leader;
    },
  },
  offer: {
    heading: 'Offer to join',
    async causeNotification(server) {
      const { leader, team, player } = await createTeamAndFreeAgent(server);
      await sendOffer(leader, team, player);
      return player;
    },
  },
  offer_response: {
    heading: 'Sent offers',
    async causeNotification(server) {
      const { leader, team, player } = await createTeamAndFreeAgent(server);
      await patchOffer(player, await sendOffer(leader, team, player), 'declined');
      return leader;
    },
  },
  team_update: {
    heading: 'Marsh Rovers',
    async causeNotification(server) {
      const { leader, team, player } = await createTeamAndFreeAgent(server);
      await addTeamMember(server, team, player);
      await sendMemberRemoval(leader, team, player);
      return player;
    },
  },
};
