import type { ServiceContext } from '../../../server/src/context';
import { seedChat } from './chat';
import { seedFormations } from './formations';
import { seedMatches } from './matches';
import { backdateNotifications } from './notifications';
import { type DemoPlayers, seedPlayers } from './players';
import { seedRecruitment } from './recruitment';
import { seedStadiums } from './stadiums';
import { seedTeams } from './teams';

export type DemoData = {
  players: DemoPlayers;
  teams: Awaited<ReturnType<typeof seedTeams>>;
  stadiums: Awaited<ReturnType<typeof seedStadiums>>;
  matches: Awaited<ReturnType<typeof seedMatches>>;
};

/** Creates the demo city through the server's services. SQL does the bulk approvals, backdating and notification cleanup. */
export async function seedDemoData(context: ServiceContext): Promise<DemoData> {
  const seedStartTime = context.clock.now();
  const players = await seedPlayers(context);
  const teams = await seedTeams(context, { players });
  const stadiums = await seedStadiums(context, { players });
  const matches = await seedMatches(context, { players, teams, stadiums });
  const demoData = { players, teams, stadiums, matches };

  await seedRecruitment(context, demoData);
  await seedFormations(context, demoData);
  await seedChat(context, demoData);
  await backdateNotifications(context, seedStartTime);
  return demoData;
}
