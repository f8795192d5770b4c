import { describe, expect, it } from 'vitest';

import { addParticipant, setApplicationStatus } from '../../../testing/factories/applications';
import {
  buildFormationInput,
  createSquadMatch,
  getFormation,
  saveFormation,
  sendFormation,
} from '../../../testing/factories/formations';
import { createPlayer } from '../../../testing/factories/players';
import { joinTeam } from '../../../testing/factories/recruitment';
import { leaveTeam } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

async function getPlacedUserIds(viewer, match) {
  return (await getFormation(viewer, match)).placements.map((placement) => placement.userId);
}

describe('a member who leaves', () => {
  it('loses their placement, while teammates keep theirs', async () => {
    const { match, homeTeam, homeLeader, member, goalkeeper } = await createSquadMatch(server);
    await saveFormation(homeLeader, match, buildFormationInput([goalkeeper, member]));

    await leaveTeam(member, homeTeam);

    expect(await getPlacedUserIds(homeLeader, match)).toEqual([goalkeeper.id]);
  });

  it('has no placement after rejoining', async () => {
    const { match, homeTeam, homeLeader, member } = await createSquadMatch(server);
    await saveFormation(homeLeader, match, buildFormationInput([member]));
    await leaveTeam(member, homeTeam);

    await joinTeam(homeLeader, member, homeTeam);

    expect(await getPlacedUserIds(homeLeader, match)).toEqual([]);
  });

  it('gets no placement from a concurrent save', async () => {
    const { match, homeTeam, homeLeader, member } = await createSquadMatch(server);

    await Promise.all([
      sendFormation(homeLeader, match, buildFormationInput([member])),
      leaveTeam(member, homeTeam),
    ]);

    expect(await getPlacedUserIds(homeLeader, match)).toEqual([]);
  });

  it('can no longer read the formation', async () => {
    const { match, homeTeam, member } = await createSquadMatch(server);

    await leaveTeam(member, homeTeam);

    expect((await member.api.get(`/formations/${match.id}`)).status).toBe(403);
  });
});

describe('a placed mercenary', () => {
  async function createPlacedMercenary() {
    const fixture = await createSquadMatch(server, { slots: [{ side: 'home', position: 'GK' }] });
    const mercenary = await createPlayer(server);
    const application = await addParticipant(fixture.homeLeader, mercenary, fixture.match);
    await saveFormation(fixture.homeLeader, fixture.match, buildFormationInput([mercenary]));
    return { ...fixture, mercenary, application };
  }

  it('loses the placement on withdrawal', async () => {
    const { match, homeLeader, mercenary, application } = await createPlacedMercenary();

    await setApplicationStatus(mercenary, application, 'withdrawn');

    expect(await getPlacedUserIds(homeLeader, match)).toEqual([]);
  });

  it('has no placement after a withdrawal and a new approval', async () => {
    const { match, homeLeader, mercenary, application } = await createPlacedMercenary();
    await setApplicationStatus(mercenary, application, 'withdrawn');

    await addParticipant(homeLeader, mercenary, match);

    expect(await getPlacedUserIds(homeLeader, match)).toEqual([]);
  });

  it('keeps the placement on joining the team', async () => {
    const { match, homeTeam, homeLeader, mercenary } = await createPlacedMercenary();

    await joinTeam(homeLeader, mercenary, homeTeam);

    expect(await getPlacedUserIds(homeLeader, match)).toEqual([mercenary.id]);
  });
});
