import { DAY_MS } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import {
  addParticipant,
  applyToMatch,
  sendApplication,
  sendApplicationStatus,
  setApplicationStatus,
} from '../../../testing/factories/applications';
import {
  createGeneralMatchWithPlayer,
  createMatch,
  createTeamMatchWithOpponent,
  createTeamMatchWithRival,
  getInstantAfter,
  getMatchDetail,
  getOwnApplication,
} from '../../../testing/factories/matches';
import { getNotificationKinds } from '../../../testing/factories/notifications';
import { createPlayer } from '../../../testing/factories/players';
import { describeRefusal } from '../../../testing/factories/refusals';
import { addTeamMember, createTeam } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

const GOALKEEPER = { side: 'none', position: 'GK' } as const;
const AWAY_GOALKEEPER = { side: 'away', position: 'GK' } as const;

describe('approval', () => {
  it('notifies the applicant', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);

    await addParticipant(host, player, match);

    expect(await getNotificationKinds(player)).toEqual(['approval']);
  });

  it('fills an ANY slot first when the application names no slot', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, {
      capacity: 2,
      slots: [GOALKEEPER],
    });

    await addParticipant(host, player, match);

    expect((await getMatchDetail(host, match)).slots).toMatchObject([
      { position: 'GK', filledBy: null },
      { position: 'ANY', filledBy: player.id },
    ]);
  });

  it('fills a position slot when the application names no slot and no ANY slot is empty', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, {
      capacity: 1,
      slots: [GOALKEEPER],
    });

    expect((await addParticipant(host, player, match)).position).toBe('GK');
  });

  it('fills another slot of the same position when the requested one is taken', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, {
      slots: [GOALKEEPER, GOALKEEPER],
    });
    const slotId = match.slots[0]!.id;
    const application = await applyToMatch(player, match, { slotId });
    await addParticipant(host, await createPlayer(server), match, { slotId });

    const approved = await setApplicationStatus(host, application, 'approved');

    expect(approved.slotId).toBe(match.slots[1]!.id);
  });

  it('makes the match full at capacity', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, { capacity: 1 });

    await addParticipant(host, player, match);

    expect((await getMatchDetail(host, match)).status).toBe('full');
  });

  it('sends a rejection to the remaining applicants at capacity', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, { capacity: 1 });
    await applyToMatch(player, match);

    await addParticipant(host, await createPlayer(server), match);

    expect(await getNotificationKinds(player)).toEqual(['rejection']);
  });

  it('rejects an application whose position has no empty slot left', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, { slots: [GOALKEEPER] });
    const slotId = match.slots[0]!.id;
    await applyToMatch(player, match, { slotId });

    await addParticipant(host, await createPlayer(server), match, { slotId });

    expect(await getOwnApplication(player, match)).toMatchObject({
      status: 'rejected',
      rejectionReason: 'no_space',
    });
  });

  it('rejects an application whose position is empty only on the other side', async () => {
    const { match, homeLeader } = await createTeamMatchWithOpponent(server, {
      slots: [{ side: 'home', position: 'GK' }, AWAY_GOALKEEPER],
    });
    const player = await createPlayer(server);
    const slotId = match.slots.find((slot) => slot.side === 'home')!.id;
    await applyToMatch(player, match, { slotId });

    await addParticipant(homeLeader, await createPlayer(server), match, { slotId });

    expect(await getOwnApplication(player, match)).toMatchObject({ rejectionReason: 'no_space' });
  });

  it('is refused once the match is full', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, { capacity: 1 });
    const application = await applyToMatch(player, match);
    await addParticipant(host, await createPlayer(server), match);

    const response = await sendApplicationStatus(host, application, 'approved');

    expect(describeRefusal(response)).toBe('409 match_full');
  });

  it('is forbidden for the applicant', async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);
    const application = await applyToMatch(player, match);

    expect(describeRefusal(await sendApplicationStatus(player, application, 'approved'))).toBe(
      '403 not_manager',
    );
  });

  it('is refused for a withdrawn application', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);
    const application = await setApplicationStatus(player, await applyToMatch(player, match), 'withdrawn');

    expect(describeRefusal(await sendApplicationStatus(host, application, 'approved'))).toBe(
      '409 application_changed',
    );
  });

  it("is forbidden for the host on the away leader's side", async () => {
    const { match, homeLeader } = await createTeamMatchWithOpponent(server, { slots: [AWAY_GOALKEEPER] });
    const application = await applyToMatch(await createPlayer(server), match);

    expect(describeRefusal(await sendApplicationStatus(homeLeader, application, 'approved'))).toBe(
      '403 not_manager',
    );
  });

  it('is assigned to the host for a side without a team', async () => {
    const { match, homeLeader } = await createTeamMatchWithRival(server, { slots: [AWAY_GOALKEEPER] });
    const application = await applyToMatch(await createPlayer(server), match);

    expect((await sendApplicationStatus(homeLeader, application, 'approved')).status).toBe(200);
  });

  it('leaves a team match open while it has no opponent', async () => {
    const { match, homeLeader } = await createTeamMatchWithRival(server, { slots: [AWAY_GOALKEEPER] });

    await addParticipant(homeLeader, await createPlayer(server), match);

    expect((await getMatchDetail(homeLeader, match)).status).toBe('open');
  });

  it('of a team rejects the competing teams', async () => {
    const { match, homeLeader, awayLeader } = await createTeamMatchWithRival(server);
    const competitor = await createPlayer(server);
    await createTeam(competitor);
    await applyToMatch(competitor, match, { kind: 'team' });

    await addParticipant(homeLeader, awayLeader, match, { kind: 'team' });

    expect(await getOwnApplication(competitor, match)).toMatchObject({ rejectionReason: 'opponent_chosen' });
  });

  it('of a team frees the mercenary slots that its members hold', async () => {
    const { match, homeLeader, awayLeader, awayTeam } = await createTeamMatchWithRival(server, {
      slots: [AWAY_GOALKEEPER],
    });
    const member = await createPlayer(server);
    await addTeamMember(server, awayTeam, member);
    await addParticipant(homeLeader, member, match);

    await addParticipant(homeLeader, awayLeader, match, { kind: 'team' });

    expect((await getMatchDetail(homeLeader, match)).openSlotCount).toBe(1);
  });
});

describe("the approver's rejection", () => {
  it('prevents the user from reapplying', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);
    await setApplicationStatus(host, await applyToMatch(player, match), 'rejected');

    expect(describeRefusal(await sendApplication(player, match))).toBe('409 application_declined');
  });

  it('can be reversed', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);
    const application = await setApplicationStatus(host, await applyToMatch(player, match), 'rejected');

    const approved = await setApplicationStatus(host, application, 'approved');

    expect(approved).toMatchObject({ status: 'approved', rejectionReason: null });
  });
});

describe('the applicants in Match Detail', () => {
  it('are hidden from a user who is not their approver', async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);
    await applyToMatch(await createPlayer(server), match);

    expect((await getMatchDetail(player, match)).applications).toEqual([]);
  });

  it('carry their played and no-show counts', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, {
      startAt: getInstantAfter(server, 9 * DAY_MS),
    });
    for (const status of ['participated', 'participated', 'no_show'] as const) {
      const pastMatch = await createMatch(server, host);
      const application = await addParticipant(host, player, pastMatch);
      server.clock.setTime(pastMatch.endAt);
      await setApplicationStatus(host, application, status);
    }

    await applyToMatch(player, match);

    expect((await getMatchDetail(host, match)).applications).toMatchObject([
      { user: { playedCount: 2, noShowCount: 1 } },
    ]);
  });
});
