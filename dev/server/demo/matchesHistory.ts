import type { Match } from '@nearpost/domain';

import { listCalendarPlayers } from './matchesCalendar';
import type { MatchSeeder, TeamMatchOptions } from './matchesSeeder';
import type { DemoNickname } from './players';

type Result = Omit<TeamMatchOptions, 'startAt'> & {
  dayOffset: number;
  goals: [home: number, away: number];
  mercenaries?: DemoNickname[];
};

// prettier-ignore
const EARLIER_RESULTS: Result[] = [
  { dayOffset: -41, home: 'Marsh Rovers', away: 'Peckham Wanderers', stadium: 'Lea Meadow', goals: [2, 0] },
  { dayOffset: -40, home: 'Dockside', away: 'Holloway Athletic', stadium: 'Gasworks Ground', goals: [3, 1] },
  { dayOffset: -34, home: 'Dockside', away: 'Marsh Rovers', stadium: 'Gasworks Ground', goals: [2, 1] },
  { dayOffset: -27, home: 'Holloway Athletic', away: 'Marsh Rovers', stadium: 'Northfield Park', goals: [1, 1] },
  { dayOffset: -26, home: 'Peckham Wanderers', away: 'Dockside', stadium: 'Brickfield Rec', goals: [2, 2] },
  { dayOffset: -20, home: 'Peckham Wanderers', away: 'Marsh Rovers', stadium: 'Brickfield Rec', goals: [0, 4], slots: [{ side: 'away', position: 'FW' }], mercenaries: ['Alex'] },
  { dayOffset: -16, home: 'Arches Five', away: 'Flyover FC', stadium: 'Arches Futsal Hall', durationMin: 60, goals: [6, 4] },
  { dayOffset: -12, home: 'Holloway Athletic', away: 'Dockside', stadium: 'Northfield Park', goals: [0, 1] },
];

async function seedResult(
  seeder: MatchSeeder,
  { dayOffset, goals, mercenaries = [], ...options }: Result,
): Promise<Match> {
  const match = await seeder.postTeamMatch({ ...options, startAt: seeder.getInstant(dayOffset, '11:00') });
  for (const [slotIndex, nickname] of mercenaries.entries()) {
    await seeder.addParticipant(match, nickname, slotIndex);
  }
  seeder.setTimeAfter(match);
  return seeder.updateMatch(match, { score: { home: goals[0], away: goals[1] } });
}

/** Priya's weekly futsal game, from which applicants get their played counts. */
function seedWeeklyMatch(seeder: MatchSeeder, dayOffset: number): Promise<Match> {
  return seeder.postGeneralMatch({
    host: 'Priya',
    stadium: 'Canal Side Arena',
    sport: 'futsal',
    startAt: seeder.getInstant(dayOffset, '19:00'),
    durationMin: 60,
    capacity: 10,
    approved: ['Alex', 'Jonas', 'Theo', ...listCalendarPlayers(-dayOffset, 6)],
  });
}

export async function seedHistory(seeder: MatchSeeder): Promise<Record<'pastGeneral' | 'pastTeam', Match>> {
  for (const dayOffset of [-31, -24, -17, -10]) await seedWeeklyMatch(seeder, dayOffset);
  for (const result of EARLIER_RESULTS) await seedResult(seeder, result);

  const pastTeam = await seedResult(seeder, {
    dayOffset: -6,
    home: 'Marsh Rovers',
    away: 'Dockside',
    stadium: 'Lea Meadow',
    slots: [
      { side: 'home', position: 'MF' },
      { side: 'home', position: 'FW' },
    ],
    mercenaries: ['Theo', 'Alex'],
    goals: [3, 2],
  });

  const pastGeneral = await seedWeeklyMatch(seeder, -3);
  const application = await seeder.addParticipant(pastGeneral, 'Owen');
  seeder.setTimeAfter(pastGeneral);
  await seeder.setStatus(pastGeneral, application, 'no_show');
  return { pastGeneral, pastTeam };
}
