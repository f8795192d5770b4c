import type { Sport, TeamDetail } from '@nearpost/domain';

import type { ServiceContext } from '../../../server/src/context';
import { runInTransaction } from '../../../server/src/db/transaction';
import { createTeam, getTeamDetail, addTeamMember } from '../../../server/src/teams';
import type { DemoNickname, DemoPlayers } from './players';
import { DEMO_REGION_ID } from './testLogins';

type Roster = { sport: Sport; leader: DemoNickname; members: DemoNickname[] };

const ROSTERS_BY_NAME = {
  'Marsh Rovers': {
    sport: 'soccer',
    leader: 'Sam',
    members: ['Amara', 'Mina', 'Idris', 'Noor', 'Kofi', 'Luca', 'Elena', 'Ravi', 'Jonas', 'Yusuf'],
  },
  Dockside: { sport: 'soccer', leader: 'Diego', members: ['Freya', 'Tariq', 'Oscar', 'Leila', 'Marek'] },
  'Holloway Athletic': { sport: 'soccer', leader: 'Grace', members: ['Hugo', 'Imani', 'Kenji', 'Rosa'] },
  'Peckham Wanderers': { sport: 'soccer', leader: 'Viktor', members: ['Wren', 'Nico', 'Aisha', 'Finn'] },
  'Arches Five': { sport: 'futsal', leader: 'Kenji', members: ['Sam', 'Amara', 'Rosa', 'Imani'] },
  'Flyover FC': { sport: 'futsal', leader: 'Wren', members: ['Nico', 'Aisha', 'Finn'] },
} satisfies Record<string, Roster>;

export type DemoTeamName = keyof typeof ROSTERS_BY_NAME;
export type DemoTeams = Record<DemoTeamName, TeamDetail>;

export async function seedTeams(
  context: ServiceContext,
  { players }: { players: DemoPlayers },
): Promise<DemoTeams> {
  const entries = [];
  for (const [name, { sport, leader, members }] of Object.entries(ROSTERS_BY_NAME)) {
    const team = await createTeam(context, players[leader].id, {
      name,
      sport,
      region: DEMO_REGION_ID,
      isOpen: true,
    });
    await runInTransaction(context.pool, async (client) => {
      for (const member of members) await addTeamMember(client, team, players[member], context.clock.now());
    });
    entries.push([name, await getTeamDetail(context.pool, team.id)]);
  }
  return Object.fromEntries(entries);
}
