import { randomUUID } from 'node:crypto';

import type { Offer, OfferFields, RecruitPostFields, Team, User } from '@nearpost/domain';

import type { ServiceContext } from '../../../server/src/context';
import { applyToTeam, saveRecruitPost, sendOffer, updateOffer } from '../../../server/src/recruitment';
import type { DemoPlayers } from './players';
import type { DemoTeams } from './teams';

export async function seedRecruitment(
  context: ServiceContext,
  { players, teams }: { players: DemoPlayers; teams: DemoTeams },
): Promise<void> {
  const marshRovers = teams['Marsh Rovers'];

  async function addPost(team: Team, fields: RecruitPostFields): Promise<void> {
    await saveRecruitPost(context, team.leaderId, { id: randomUUID(), teamId: team.id }, fields);
  }

  function addOffer(team: Team, player: User, fields: OfferFields): Promise<Offer> {
    return sendOffer(context, team.leaderId, { ...fields, teamId: team.id, userId: player.id });
  }

  await addPost(marshRovers, {
    positions: ['GK', 'FW'],
    message:
      'Friendly Saturday side at Lea Meadow. We train on Wednesday evenings and need cover in goal and up front.',
  });
  await addPost(teams.Dockside, {
    positions: ['DF', 'MF'],
    message: 'Building a squad for the spring. All levels welcome, as long as you turn up.',
  });
  await addPost(teams['Flyover FC'], {
    positions: [],
    message: 'Quick, tidy futsal on Tuesday nights in Paddington.',
  });

  for (const applicant of [players.Hana, players.Owen]) {
    await applyToTeam(context, applicant.id, { teamId: marshRovers.id });
  }
  await applyToTeam(context, players.Callum.id, { teamId: teams.Dockside.id });

  const declinedOffer = await addOffer(marshRovers, players.Ingrid, { position: 'GK', message: '' });
  await updateOffer(context, players.Ingrid.id, declinedOffer.id, { status: 'declined' });
  await addOffer(marshRovers, players.Zara, { position: 'FW', message: 'We need a finisher. Fancy it?' });
  await addOffer(teams['Holloway Athletic'], players.Theo, {
    position: 'GK',
    message:
      'You were brilliant in goal last week. We play most Sundays at Northfield Park and would love to have you.',
  });
}
