import type { Match } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import { addParticipant, applyToMatch } from '../../../testing/factories/applications';
import {
  createGeneralMatchWithPlayer,
  createTeamMatchWithOpponent,
  createTeamMatchWithRival,
  getOwnApplication,
  sendMatchUpdate,
  updateMatch,
} from '../../../testing/factories/matches';
import { getNotificationKinds } from '../../../testing/factories/notifications';
import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { describeRefusal } from '../../../testing/factories/refusals';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

const HOME_DEFENDER = { side: 'home', position: 'DF' } as const;
const AWAY_GOALKEEPER = { side: 'away', position: 'GK' } as const;

function sendNewSlot(actor: TestPlayer, match: Match, slot: object) {
  return actor.api.post(`/matches/${match.id}/slots`).send(slot);
}

function sendFirstSlotRemoval(actor: TestPlayer, match: Match) {
  return actor.api.delete(`/matches/${match.id}/slots/${match.slots[0]!.id}`);
}

describe("the host's edit of the slots", () => {
  it('keeps the filled slot when capacity shrinks', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, { capacity: 3 });
    await addParticipant(host, player, match, { slotId: match.slots[2]!.id });

    const { slots } = await updateMatch(host, match, { capacity: 1 });

    expect(slots).toMatchObject([{ filledBy: player.id }]);
  });

  it('refuses to remove a filled slot', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, { capacity: 1 });
    await addParticipant(host, player, match);

    const response = await sendMatchUpdate(host, match, { slots: [{ side: 'none', position: 'GK' }] });

    expect(describeRefusal(response)).toBe('409 slot_filled');
  });

  it('notifies the users rejected for lack of space that capacity has grown', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, { capacity: 1 });
    await applyToMatch(player, match);
    await addParticipant(host, await createPlayer(server), match);

    await updateMatch(host, match, { capacity: 2 });

    expect(await getNotificationKinds(player)).toEqual(['slot_available', 'rejection']);
  });

  it("keeps the away leader's slots", async () => {
    const { match, homeLeader } = await createTeamMatchWithOpponent(server, {
      slots: [HOME_DEFENDER, AWAY_GOALKEEPER],
    });

    const { slots } = await updateMatch(homeLeader, match, { slots: [] });

    expect(slots).toMatchObject([AWAY_GOALKEEPER]);
  });

  it("is forbidden from changing the away leader's slots", async () => {
    const { match, homeLeader } = await createTeamMatchWithOpponent(server);

    const response = await sendMatchUpdate(homeLeader, match, { slots: [AWAY_GOALKEEPER] });

    expect(describeRefusal(response)).toBe('403 not_manager');
  });
});

describe('adding a mercenary slot', () => {
  it('returns a full match to open', async () => {
    const { match, awayLeader } = await createTeamMatchWithOpponent(server);

    const { body } = await sendNewSlot(awayLeader, match, AWAY_GOALKEEPER);

    expect(body).toMatchObject({ status: 'open', neededPositions: ['GK'] });
  });

  it('stores one slot when it is retried with the same id', async () => {
    const { match, awayLeader } = await createTeamMatchWithOpponent(server);
    const slot = { ...AWAY_GOALKEEPER, id: crypto.randomUUID() };
    await sendNewSlot(awayLeader, match, slot);

    expect((await sendNewSlot(awayLeader, match, slot)).body.capacity).toBe(1);
  });

  it("is forbidden on the other leader's side", async () => {
    const { match, awayLeader } = await createTeamMatchWithOpponent(server);

    expect(describeRefusal(await sendNewSlot(awayLeader, match, HOME_DEFENDER))).toBe('403 not_manager');
  });

  it('is refused beyond 40 slots', async () => {
    const { match, homeLeader } = await createTeamMatchWithRival(server, {
      slots: Array(40).fill(HOME_DEFENDER),
    });

    expect(describeRefusal(await sendNewSlot(homeLeader, match, HOME_DEFENDER))).toBe('409 too_many_slots');
  });
});

describe('removing a mercenary slot', () => {
  it('rejects its applicants', async () => {
    const { match, awayLeader } = await createTeamMatchWithOpponent(server, { slots: [AWAY_GOALKEEPER] });
    const mercenary = await createPlayer(server);
    await applyToMatch(mercenary, match);

    await sendFirstSlotRemoval(awayLeader, match);

    expect(await getOwnApplication(mercenary, match)).toMatchObject({ rejectionReason: 'no_space' });
  });

  it("is forbidden on the other leader's side", async () => {
    const { match, homeLeader } = await createTeamMatchWithOpponent(server, { slots: [AWAY_GOALKEEPER] });

    expect(describeRefusal(await sendFirstSlotRemoval(homeLeader, match))).toBe('403 not_manager');
  });
});
