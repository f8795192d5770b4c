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
  createTeamMatchWithOpponent,
  getMatchDetail,
  updateMatch,
} from '../../../testing/factories/matches';
import { getNotificationKinds, getNotifications } from '../../../testing/factories/notifications';
import { createPlayer } from '../../../testing/factories/players';
import { describeRefusal } from '../../../testing/factories/refusals';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

/** A confirmed match for one, with `player` approved and `rejectedPlayer` rejected for lack of space. */
async function createOversubscribedMatch() {
  const { host, player, match } = await createGeneralMatchWithPlayer(server, { capacity: 1 });
  const rejectedPlayer = await createPlayer(server);
  await applyToMatch(rejectedPlayer, match);
  const application = await addParticipant(host, player, match);
  await updateMatch(host, match, { status: 'confirmed' });
  return { host, player, rejectedPlayer, match, application };
}

describe("a player's withdrawal", () => {
  it('returns a full match to open', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, { capacity: 1 });
    const application = await addParticipant(host, player, match);

    await setApplicationStatus(player, application, 'withdrawn');

    expect(await getMatchDetail(host, match)).toMatchObject({ status: 'open', openSlotCount: 1 });
  });

  it('notifies the host', async () => {
    const { host, player, application } = await createOversubscribedMatch();

    await setApplicationStatus(player, application, 'withdrawn');

    expect((await getNotifications(host))[0]).toMatchObject({ kind: 'withdrawal', title: 'Alex withdrew' });
  });

  it('notifies the users who were rejected for lack of space', async () => {
    const { player, rejectedPlayer, application } = await createOversubscribedMatch();

    await setApplicationStatus(player, application, 'withdrawn');

    expect(await getNotificationKinds(rejectedPlayer)).toEqual(['slot_available', 'rejection']);
  });

  it('announces no slot once applications have closed', async () => {
    const { player, rejectedPlayer, match, application } = await createOversubscribedMatch();
    server.clock.setTime(Date.parse(match.startAt) - 1);

    await setApplicationStatus(player, application, 'withdrawn');

    expect(await getNotificationKinds(rejectedPlayer)).toEqual(['rejection']);
  });

  it('lets a rejected user reapply to a confirmed match and be approved', async () => {
    const { host, player, rejectedPlayer, match, application } = await createOversubscribedMatch();
    await setApplicationStatus(player, application, 'withdrawn');

    await addParticipant(host, rejectedPlayer, match);

    expect(await getMatchDetail(host, match)).toMatchObject({
      status: 'confirmed',
      slots: [{ filledBy: rejectedPlayer.id }],
    });
  });

  it('is forbidden for another user', async () => {
    const { host, application } = await createOversubscribedMatch();

    expect(describeRefusal(await sendApplicationStatus(host, application, 'withdrawn'))).toBe(
      '403 not_applicant',
    );
  });
});

describe("a participant's removal", () => {
  it('frees the slot', async () => {
    const { host, match, application } = await createOversubscribedMatch();

    await setApplicationStatus(host, application, 'rejected');

    expect((await getMatchDetail(host, match)).openSlotCount).toBe(1);
  });

  it('notifies the participant', async () => {
    const { host, player, application } = await createOversubscribedMatch();

    await setApplicationStatus(host, application, 'rejected');

    expect((await getNotifications(player))[0]?.body).toContain('You were removed from the match');
  });

  it('notifies the users who were rejected for lack of space', async () => {
    const { host, rejectedPlayer, application } = await createOversubscribedMatch();

    await setApplicationStatus(host, application, 'rejected');

    expect(await getNotificationKinds(rejectedPlayer)).toEqual(['slot_available', 'rejection']);
  });

  it('prevents the participant from reapplying', async () => {
    const { host, player, match, application } = await createOversubscribedMatch();

    await setApplicationStatus(host, application, 'rejected');

    expect(describeRefusal(await sendApplication(player, match))).toBe('409 application_declined');
  });
});

describe("an opponent's withdrawal", () => {
  it('leaves a confirmed match open and without an opponent', async () => {
    const { match, homeLeader, awayLeader, teamApplication } = await createTeamMatchWithOpponent(server);
    await updateMatch(homeLeader, match, { status: 'confirmed' });

    await setApplicationStatus(awayLeader, teamApplication, 'withdrawn');

    expect(await getMatchDetail(homeLeader, match)).toMatchObject({ status: 'open', awayTeamId: null });
  });

  it('notifies the away mercenaries', async () => {
    const { match, awayLeader, teamApplication } = await createTeamMatchWithOpponent(server, {
      slots: [{ side: 'away', position: 'GK' }],
    });
    const mercenary = await createPlayer(server);
    await addParticipant(awayLeader, mercenary, match);

    await setApplicationStatus(awayLeader, teamApplication, 'withdrawn');

    expect((await getNotifications(mercenary))[0]?.title).toBe('Dockside are out of the match');
  });

  it('notifies the pending applicants for away slots', async () => {
    const { match, awayLeader, teamApplication } = await createTeamMatchWithOpponent(server, {
      slots: [{ side: 'away', position: 'GK' }],
    });
    const applicant = await createPlayer(server);
    await applyToMatch(applicant, match);

    await setApplicationStatus(awayLeader, teamApplication, 'withdrawn');

    expect((await getNotifications(applicant))[0]?.title).toBe('Dockside are out of the match');
  });
});
