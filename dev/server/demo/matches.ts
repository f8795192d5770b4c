import { HOUR_MS, type Match, type MatchDetail, MINUTE_MS } from '@nearpost/domain';

import { getMatchDetail, settleDueMatches } from '../../../server/src/applications';
import type { ServiceContext } from '../../../server/src/context';
import { listCalendarPlayers, seedCalendar } from './matchesCalendar';
import { seedHistory } from './matchesHistory';
import { type DemoCity, MatchSeeder } from './matchesSeeder';

const HALF_HOUR_MS = 30 * MINUTE_MS;
const FUTSAL = { sport: 'futsal', durationMin: 60, capacity: 10 } as const;

type Named<Name extends string> = Record<Name, Match>;
type NearbyMatchName = 'awaitingResult' | 'inProgress' | 'startingSoon';
type GeneralMatchName = 'cancelled' | 'full' | 'approved' | 'withApplicants';
type TeamMatchName = 'roversVersusDockside' | 'needsOpponent' | 'withInvitation' | 'withTeamApplicants';
type DemoMatchName = NearbyMatchName | GeneralMatchName | TeamMatchName | 'pastGeneral' | 'pastTeam';

/** Each match as its host sees it. */
export type DemoMatches = Record<DemoMatchName, MatchDetail>;

/** These are timed from the moment of seeding, so that their states hold at any hour. */
async function seedMatchesAroundNow(seeder: MatchSeeder): Promise<Named<NearbyMatchName>> {
  const baseMs = Math.floor(seeder.seedTimeMs / HALF_HOUR_MS) * HALF_HOUR_MS;
  const getStartAt = (hourOffset: number): string => new Date(baseMs + hourOffset * HOUR_MS).toISOString();

  const awaitingResult = await seeder.postTeamMatch({
    home: 'Marsh Rovers',
    away: 'Holloway Athletic',
    stadium: 'Lea Meadow',
    startAt: getStartAt(-12),
    slots: [
      { side: 'home', position: 'FW' },
      { side: 'away', position: 'DF' },
    ],
  });
  await seeder.addParticipant(awaitingResult, 'Zara', 0);
  await seeder.addParticipant(awaitingResult, 'Mateo', 1);

  const inProgress = await seeder.postGeneralMatch({
    host: 'Owen',
    stadium: 'Gasworks Ground',
    startAt: getStartAt(0),
    capacity: 10,
    approved: ['Diego', ...listCalendarPlayers(10, 9)],
  });

  const startingSoon = await seeder.postGeneralMatch({
    host: 'Priya',
    stadium: 'Northfield Park',
    startAt: getStartAt(3),
    capacity: 14,
    approved: ['Alex', 'Sam', 'Amara', 'Theo', ...listCalendarPlayers(0, 8)],
    feeNote: '£5 each',
    notes: 'Seven-a-side on the 3G pitch. Bibs are provided.',
  });
  await seeder.updateMatch(startingSoon, { status: 'confirmed' });
  return { awaitingResult, inProgress, startingSoon };
}

async function seedGeneralMatches(seeder: MatchSeeder): Promise<Named<GeneralMatchName>> {
  const cancelled = await seeder.postGeneralMatch({
    host: 'Callum',
    stadium: 'Orchard Common',
    startAt: seeder.getInstant(2, '10:00'),
    capacity: 16,
    approved: ['Alex', 'Amara'],
  });
  await seeder.updateMatch(cancelled, { status: 'cancelled' });

  const full = await seeder.postGeneralMatch({
    ...FUTSAL,
    host: 'Hana',
    stadium: 'Flyover Futsal',
    startAt: seeder.getInstant(2, '16:30'),
    approved: listCalendarPlayers(4, 9),
  });
  await seeder.applyToMatch(full, 'Theo');
  await seeder.addParticipant(full, 'Priya');

  const approved = await seeder.postGeneralMatch({
    ...FUTSAL,
    host: 'Bea',
    stadium: 'Arches Futsal Hall',
    startAt: seeder.getInstant(5, '20:00'),
    approved: ['Theo', ...listCalendarPlayers(8, 4)],
    feeNote: '£7 each',
  });
  await seeder.addParticipant(approved, 'Alex');
  for (const nickname of ['Priya', 'Sam', 'Amara', 'Diego'] as const) {
    await seeder.applyToMatch(approved, nickname);
  }

  const withApplicants = await seeder.postGeneralMatch({
    ...FUTSAL,
    host: 'Priya',
    stadium: 'Canal Side Arena',
    startAt: seeder.getInstant(4, '19:00'),
    slots: [{ side: 'none', position: 'GK' }],
    approved: listCalendarPlayers(2, 7),
    feeNote: '£5 each',
    notes: 'Our weekly game. Rolling subs, and everyone takes a turn in goal unless a keeper joins.',
  });
  await seeder.setStatus(withApplicants, await seeder.applyToMatch(withApplicants, 'Owen'), 'rejected');
  return { cancelled, full, approved, withApplicants };
}

async function seedTeamMatches(seeder: MatchSeeder, { teams }: DemoCity): Promise<Named<TeamMatchName>> {
  const roversVersusDockside = await seeder.postTeamMatch({
    home: 'Marsh Rovers',
    away: 'Dockside',
    stadium: 'Lea Meadow',
    startAt: seeder.getInstant(1, '11:00'),
    slots: [
      { side: 'home', position: 'MF' },
      { side: 'home', position: 'DF' },
      { side: 'away', position: 'GK' },
    ],
    feeNote: '£6 each',
    notes: 'Grass pitch, so bring studs. We meet by the pavilion at 10:30.',
  });
  await seeder.addParticipant(roversVersusDockside, 'Theo', 0);

  const needsOpponent = await seeder.postTeamMatch({
    home: 'Holloway Athletic',
    stadium: 'Northfield Park',
    startAt: seeder.getInstant(1, '14:30'),
    feeNote: '£40 a team',
    notes: 'Pitch and referee are booked. We play in red.',
  });
  const withInvitation = await seeder.postTeamMatch({
    home: 'Peckham Wanderers',
    invitedTeamId: teams.Dockside.id,
    stadium: 'Brickfield Rec',
    startAt: seeder.getInstant(9, '10:30'),
  });
  const withTeamApplicants = await seeder.postTeamMatch({
    home: 'Marsh Rovers',
    invitedTeamId: teams['Peckham Wanderers'].id,
    stadium: 'Lea Meadow',
    startAt: seeder.getInstant(8, '11:00'),
    slots: [{ side: 'home', position: 'GK' }],
  });
  return { roversVersusDockside, needsOpponent, withInvitation, withTeamApplicants };
}

async function seedRecentApplications(seeder: MatchSeeder, matches: Named<DemoMatchName>): Promise<void> {
  seeder.setMinutesAgo(95);
  await seeder.applyToMatch(matches.withApplicants, 'Jonas');
  await seeder.applyAsTeam(matches.withTeamApplicants, 'Holloway Athletic');

  seeder.setMinutesAgo(12);
  await seeder.applyToMatch(matches.withApplicants, 'Mina', 0);
  await seeder.applyToMatch(matches.roversVersusDockside, 'Alex', 2);
  await seeder.applyToMatch(matches.roversVersusDockside, 'Femi', 1);
}

export async function seedMatches(context: ServiceContext, city: DemoCity): Promise<DemoMatches> {
  const { pool, clock } = context;
  const seeder = new MatchSeeder(context, city);
  // A team's match is in a member's history only if they had joined by then.
  await pool.query(`UPDATE team_members SET joined_at = joined_at - interval '60 days'`);
  await pool.query(`UPDATE users SET created_at = created_at - interval '60 days'`);

  const matches = {
    ...(await seedHistory(seeder)),
    ...(await seedGeneralMatches(seeder)),
    ...(await seedTeamMatches(seeder, city)),
    ...(await seedMatchesAroundNow(seeder)),
  };
  await seedRecentApplications(seeder, matches);
  await seedCalendar(seeder);
  await settleDueMatches(context);
  // Leaves each player's two newest notifications unread.
  await pool.query(`
    UPDATE notifications SET read = true
    WHERE 2 <= (SELECT count(*) FROM notifications AS newer
                WHERE newer.user_id = notifications.user_id AND newer.sequence_number > notifications.sequence_number)`);

  const entries = Object.entries(matches).map(async ([name, { hostUserId, id }]) => [
    name,
    await getMatchDetail(pool, hostUserId, id, clock.now()),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
