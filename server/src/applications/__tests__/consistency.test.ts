import {
  getApproverId,
  hasSpaceForApplication,
  HOUR_MS,
  isApplicationActive,
  isApplicationApproved,
  isMatchTeamMember,
  isMatchUpcoming,
  type MatchState,
  type MatchUpdate,
} from '@nearpost/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  sendApplication,
  sendApplicationStatus,
  sendInvitation,
  sendInvitationStatus,
} from '../../../testing/factories/applications';
import {
  createMatch,
  createTeamMatch,
  createTeamMatchWithRival,
  sendMatchUpdate,
} from '../../../testing/factories/matches';
import { createPlayer } from '../../../testing/factories/players';
import { addTeamMember, createTeam } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { getMatchState } from '../matchState';

const server = await setUpTestServer();

const indexArbitrary = fc.nat({ max: 11 });
const slotArbitrary = fc.record({
  side: fc.constantFrom('home', 'away'),
  position: fc.constantFrom('GK', 'ANY'),
});

const apply = fc.record({
  type: fc.constant('apply'),
  playerIndex: indexArbitrary,
  slotIndex: indexArbitrary,
  omitsSlot: fc.boolean(),
});
const setStatus = fc.record({
  type: fc.constant('setStatus'),
  // The newest applications are the likeliest to be open.
  index: fc.nat({ max: 2 }),
  status: fc.constantFrom(
    'approved',
    'approved',
    'approved',
    'rejected',
    'withdrawn',
    'withdrawn',
    'no_show',
  ),
});
const editSlots = fc.record({
  type: fc.constant('editSlots'),
  slots: fc.array(slotArbitrary, { minLength: 1, maxLength: 3 }),
});
const invite = fc.record({ type: fc.constant('invite'), index: indexArbitrary });
const answerInvitation = fc.record({
  type: fc.constant('answerInvitation'),
  status: fc.constantFrom('accepted', 'declined'),
});
const changeMatch = fc.record({
  type: fc.constant('updateMatch'),
  update: fc.constantFrom<MatchUpdate[]>({ isAcceptingApplications: true }, { status: 'confirmed' }),
});
const closeMatch = fc.record({
  type: fc.constant('updateMatch'),
  update: fc.constantFrom<MatchUpdate[]>({ isAcceptingApplications: false }, { status: 'cancelled' }),
});
const advanceTime = fc.record({ type: fc.constant('advanceTime'), shouldRunJobs: fc.boolean() });

const earlyCommand = fc.oneof(
  { weight: 6, arbitrary: apply },
  { weight: 6, arbitrary: setStatus },
  editSlots,
  invite,
  answerInvitation,
  changeMatch,
);
/** Nearly everything is refused after `closeMatch` or `advanceTime`, so they occur only near the end. */
const lateCommand = fc.oneof({ weight: 4, arbitrary: earlyCommand }, closeMatch, advanceTime);
const commandSequence = fc
  .tuple(
    fc.array(earlyCommand, { minLength: 30, maxLength: 30 }),
    fc.array(lateCommand, { minLength: 8, maxLength: 8 }),
  )
  .map((phases) => phases.flat());

type Command = typeof lateCommand extends fc.Arbitrary<infer Value> ? Value : never;

function pickElement<Element>(elements: Element[], index: number) {
  return elements[index % elements.length];
}

/** Creates a host, two rival leaders, a member of one rival, and two players without a team. */
async function createUsers() {
  const { homeLeader: host, homeTeam, awayLeader, awayTeam } = await createTeamMatchWithRival(server);
  const players = await Promise.all(Array.from({ length: 4 }, () => createPlayer(server)));
  const rivalTeams = [awayTeam, await createTeam(players[0]!)];
  await addTeamMember(server, awayTeam, players[1]!);
  const applicants = [awayLeader, ...players];
  const getPlayer = (userId: string) => [host, ...applicants].find(({ id }) => id === userId)!;
  return { host, homeTeam, rivalTeams, applicants, getPlayer };
}

/** Returns the response, or nothing when the command sends no request. */
async function runCommand(
  command: Command,
  { match, applications, invitations }: MatchState,
  { host, rivalTeams, applicants, getPlayer }: Awaited<ReturnType<typeof createUsers>>,
) {
  switch (command.type) {
    case 'apply': {
      const slotId = pickElement(match.slots, command.slotIndex)?.id;
      const slotlessInput = { kind: match.type };
      return sendApplication(
        pickElement(applicants, command.playerIndex)!,
        match,
        command.omitsSlot ? slotlessInput : { slotId },
      );
    }
    case 'setStatus': {
      const application = pickElement(applications, command.index);
      if (!application) return;
      const actorId = command.status === 'withdrawn' ? application.userId : getApproverId(match, application);
      return sendApplicationStatus(getPlayer(actorId), application, command.status);
    }
    case 'editSlots':
      return sendMatchUpdate(
        host,
        match,
        match.type === 'team' ? { slots: command.slots } : { capacity: command.slots.length },
      );
    case 'invite':
      return sendInvitation(host, match, pickElement(rivalTeams, command.index)!);
    case 'answerInvitation': {
      const [invitation] = invitations;
      const team = rivalTeams.find(({ id }) => id === invitation?.teamId);
      return invitation && sendInvitationStatus(getPlayer(team!.leaderId), invitation, command.status);
    }
    case 'updateMatch':
      return sendMatchUpdate(host, match, command.update);
    case 'advanceTime':
      server.clock.advanceTime(25 * HOUR_MS);
      if (command.shouldRunJobs) await server.runJobs();
  }
}

function expectConsistentState({ match, applications, invitations }: MatchState) {
  const approved = applications.filter(isApplicationApproved);
  const active = applications.filter(isApplicationActive);
  const pending = active.filter(({ status }) => status === 'pending');
  const filledSlots = match.slots.filter((slot) => slot.filledBy);
  const isAccepting = isMatchUpcoming(match) && match.isAcceptingApplications;
  const needsOpponent = match.type === 'team' && !match.awayTeamId;

  expect(
    filledSlots.map((slot) => [slot.id, slot.filledBy]).sort(),
    'filled slots equal approved players',
  ).toEqual(
    approved
      .filter(({ kind }) => kind !== 'team')
      .map(({ slotId, userId }) => [slotId, userId])
      .sort(),
  );
  expect(
    approved.flatMap(({ teamId }) => teamId ?? []),
    'the opponent is the approved team',
  ).toEqual(match.awayTeamId ? [match.awayTeamId] : []);
  expect(new Set(active.map(({ userId }) => userId)).size, 'one active application per user').toBe(
    active.length,
  );
  expect(
    pending.filter((application) => !isAccepting || !hasSpaceForApplication(match, application)),
    'pending applications can be approved',
  ).toEqual([]);
  expect(
    active.filter(({ kind, userId }) => kind === 'mercenary' && isMatchTeamMember(match, userId)),
    'no team member is a mercenary',
  ).toEqual([]);
  if (invitations.some(({ status }) => status === 'sent')) {
    expect(needsOpponent && isMatchUpcoming(match), 'a sent invitation can be accepted').toBe(true);
  }
  if (match.status === 'open' || match.status === 'full') {
    expect(match.status).toBe(needsOpponent || filledSlots.length < match.slots.length ? 'open' : 'full');
  }
}

it.each(['general', 'team'] as const)(
  'keeps a %s match consistent through random commands',
  { timeout: 180_000 },
  async (type) => {
    const users = await createUsers();
    const { host, homeTeam } = users;

    const property = fc.asyncProperty(fc.noBias(commandSequence), async (commands) => {
      const { id } = await (type === 'team'
        ? createTeamMatch(server, host, homeTeam, {
            slots: [
              { side: 'home', position: 'GK' },
              { side: 'away', position: 'ANY' },
            ],
          })
        : createMatch(server, host, { capacity: 2, slots: [{ side: 'none', position: 'GK' }] }));
      let state = await getMatchState(server.pool, id, server.clock.now());

      for (const command of commands) {
        const response = await runCommand(command, state, users);
        const previousState = state;
        state = await getMatchState(server.pool, id, server.clock.now());

        expect(response?.serverError).not.toBe(true);
        if (response?.clientError) expect(state, 'a refusal changes nothing').toEqual(previousState);
        expectConsistentState(state);
      }
    });

    await fc.assert(property, { seed: 2027, numRuns: 15, endOnFailure: true });
  },
);
