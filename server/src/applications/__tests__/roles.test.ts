import type { Application, MatchAction, MatchDetail, MatchStatus } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import {
  addParticipant,
  applyToMatch,
  inviteTeam,
  sendApplication,
  sendApplicationStatus,
} from '../../../testing/factories/applications';
import {
  createMatch,
  createTeamMatchWithOpponent,
  createTeamMatchWithRival,
  getMatchDetail,
  sendMatchUpdate,
  updateMatch,
} from '../../../testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { addTeamMember, createTeam } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

type Fixture = { match: MatchDetail; approvedApplication: Application; players: Record<string, TestPlayer> };

const STATUSES: MatchStatus[] = ['open', 'full', 'confirmed', 'in_progress', 'finished', 'cancelled'];
const UPCOMING: MatchStatus[] = ['open', 'full', 'confirmed'];
const WITH_EMPTY_SLOT: MatchStatus[] = ['open', 'confirmed'];

/** The statuses in which each action is enabled. An action that is not listed never is. */
type EnabledStatuses = Partial<Record<MatchAction, MatchStatus[]>>;

const PARTICIPANT: EnabledStatuses = { openChat: STATUSES, record: [...UPCOMING, 'in_progress'] };
const TEAM_PLAYER: EnabledStatuses = { ...PARTICIPANT, openFormation: STATUSES };
const TEAM_LEADER: EnabledStatuses = { ...TEAM_PLAYER, manage: UPCOMING, manageSlots: UPCOMING };
const HOST: EnabledStatuses = {
  ...PARTICIPANT,
  manage: STATUSES,
  hostAgain: STATUSES,
  edit: UPCOMING,
  cancel: UPCOMING,
  confirm: ['open', 'full'],
  markAttendance: ['finished'],
};

const TWO_HOME_SLOTS = { slots: Array(2).fill({ side: 'home', position: 'ANY' }) };

/** Fills the second of the match's two slots, and leaves a pending application for the first. */
async function addPlayers(
  host: TestPlayer,
  match: MatchDetail,
  otherPlayers: Fixture['players'] = {},
): Promise<Fixture> {
  const [approvedPlayer, applicant, outsider] = await Promise.all([
    createPlayer(server),
    createPlayer(server),
    createPlayer(server),
  ]);
  const approvedApplication = await addParticipant(host, approvedPlayer, match, {
    slotId: match.slots[1]!.id,
  });
  await applyToMatch(applicant, match);
  return {
    match,
    approvedApplication,
    players: { host, approvedPlayer, applicant, outsider, ...otherPlayers },
  };
}

async function createGeneralFixture() {
  const host = await createPlayer(server);
  return addPlayers(host, await createMatch(server, host, { capacity: 2 }));
}

async function createTeamFixture() {
  const { match, homeLeader, awayLeader, homeTeam, awayTeam } = await createTeamMatchWithOpponent(
    server,
    TWO_HOME_SLOTS,
  );
  const [homeMember, awayMember, otherLeader] = await Promise.all([
    createPlayer(server),
    createPlayer(server),
    createPlayer(server),
  ]);
  await addTeamMember(server, homeTeam, homeMember);
  await addTeamMember(server, awayTeam, awayMember);
  await createTeam(otherLeader);
  return addPlayers(homeLeader, match, { awayLeader, homeMember, awayMember, otherLeader });
}

async function createFixtureWithoutOpponent() {
  const {
    match,
    homeLeader,
    awayLeader: invitedLeader,
    awayTeam,
  } = await createTeamMatchWithRival(server, TWO_HOME_SLOTS);
  const [invitedMember, otherLeader] = await Promise.all([createPlayer(server), createPlayer(server)]);
  await addTeamMember(server, awayTeam, invitedMember);
  await createTeam(otherLeader);
  await inviteTeam(homeLeader, match, awayTeam);
  return addPlayers(homeLeader, match, { invitedLeader, invitedMember, otherLeader });
}

type MatchCase = {
  name: string;
  createFixture(): Promise<Fixture>;
  statuses: MatchStatus[];
  roles: Record<string, EnabledStatuses>;
};

const MERCENARY_ROLES: MatchCase['roles'] = {
  approvedPlayer: { ...TEAM_PLAYER, withdraw: UPCOMING },
  applicant: { withdraw: WITH_EMPTY_SLOT },
  outsider: { applyAsMercenary: WITH_EMPTY_SLOT },
};

const MATCH_CASES: MatchCase[] = [
  {
    name: 'a general match',
    createFixture: createGeneralFixture,
    statuses: STATUSES,
    roles: {
      host: HOST,
      approvedPlayer: { ...PARTICIPANT, withdraw: UPCOMING },
      applicant: { withdraw: WITH_EMPTY_SLOT },
      outsider: { applyAsPlayer: WITH_EMPTY_SLOT },
    },
  },
  {
    name: 'a team match with an opponent',
    createFixture: createTeamFixture,
    statuses: STATUSES,
    roles: {
      ...MERCENARY_ROLES,
      host: { ...TEAM_LEADER, ...HOST, enterScore: ['finished'] },
      awayLeader: { ...TEAM_LEADER, withdraw: UPCOMING },
      homeMember: TEAM_PLAYER,
      awayMember: TEAM_PLAYER,
      otherLeader: { applyAsMercenary: WITH_EMPTY_SLOT },
    },
  },
  {
    name: 'a team match without an opponent',
    createFixture: createFixtureWithoutOpponent,
    statuses: STATUSES.filter((status) => status !== 'full'),
    roles: {
      ...MERCENARY_ROLES,
      host: { ...TEAM_LEADER, ...HOST, invite: UPCOMING },
      invitedLeader: { applyAsMercenary: UPCOMING, applyAsTeam: UPCOMING, answerInvitation: UPCOMING },
      invitedMember: { applyAsMercenary: UPCOMING },
      otherLeader: { applyAsMercenary: UPCOMING, applyAsTeam: UPCOMING },
    },
  },
];

async function moveToStatus({ match, players }: Fixture, status: MatchStatus) {
  const host = players.host!;
  if (status === 'full') await addParticipant(host, await createPlayer(server), match);
  if (status === 'confirmed' || status === 'cancelled') await updateMatch(host, match, { status });
  if (status === 'in_progress') server.clock.setTime(match.startAt);
  if (status === 'finished') server.clock.setTime(match.endAt);
}

const REQUEST_SENDERS = {
  applyAsPlayer: (player, { match }) => sendApplication(player, match, { kind: 'general' }),
  applyAsMercenary: (player, { match }) => sendApplication(player, match, { kind: 'mercenary' }),
  applyAsTeam: (player, { match }) => sendApplication(player, match, { kind: 'team' }),
  manageSlots: (player, { match }) =>
    player.api.post(`/matches/${match.id}/slots`).send({ side: 'home', position: 'GK' }),
  edit: (player, { match }) => sendMatchUpdate(player, match, { notes: 'Edited' }),
  confirm: (player, { match }) => sendMatchUpdate(player, match, { status: 'confirmed' }),
  cancel: (player, { match }) => sendMatchUpdate(player, match, { status: 'cancelled' }),
  enterScore: (player, { match }) => sendMatchUpdate(player, match, { score: { home: 1, away: 0 } }),
  markAttendance: (player, { approvedApplication }) =>
    sendApplicationStatus(player, approvedApplication, 'no_show'),
} satisfies Partial<Record<MatchAction, (player: TestPlayer, fixture: Fixture) => unknown>>;

describe.each(MATCH_CASES)('$name', ({ createFixture, statuses, roles }) => {
  it.each(statuses)('enables the expected actions for each role when %s', async (status) => {
    const fixture = await createFixture();
    await moveToStatus(fixture, status);

    for (const [role, player] of Object.entries(fixture.players)) {
      const { actions } = await getMatchDetail(player, fixture.match);
      const actionNames = Object.keys(actions) as MatchAction[];

      expect(
        actionNames.filter((action) => actions[action].availability === 'enabled'),
        role,
      ).toEqual(actionNames.filter((action) => roles[role]![action]?.includes(status)));
    }
  });

  it.each(statuses)('refuses requests with the reason that Match Detail gives when %s', async (status) => {
    const fixture = await createFixture();
    await moveToStatus(fixture, status);

    for (const [role, player] of Object.entries(fixture.players)) {
      const { actions } = await getMatchDetail(player, fixture.match);
      for (const [action, sendRequest] of Object.entries(REQUEST_SENDERS)) {
        const { availability, ...refusal } = actions[action as MatchAction];
        if (availability !== 'enabled') {
          expect((await sendRequest(player, fixture)).body.error, `${role}: ${action}`).toEqual(refusal);
        }
      }
    }
  });
});
