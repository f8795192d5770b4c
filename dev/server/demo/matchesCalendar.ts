import type { GeneralMatchOptions, MatchSeeder, TeamMatchOptions } from './matchesSeeder';
import type { DemoNickname } from './players';

/** Days from today. No demo match falls on it, so that the empty state can be seen. */
const EMPTY_DAY_OFFSET = 3;
const DAY_COUNT = 14;

/** Players who are not test logins, so that the calendar leaves each login's activity readable. */
// prettier-ignore
const CALENDAR_PLAYERS: DemoNickname[] = [
  'Zara', 'Idris', 'Freya', 'Mateo', 'Noor', 'Tariq', 'Jun', 'Kofi', 'Leila', 'Femi', 'Luca', 'Oscar', 'Elena',
  'Hugo', 'Ravi', 'Imani', 'Yusuf', 'Nico', 'Aisha',
];

const GOALKEEPER_SLOT = { side: 'none', position: 'GK' } as const;
const FUTSAL = { sport: 'futsal', durationMin: 60, capacity: 10 } as const;

type RecurringMatch = Omit<GeneralMatchOptions, 'startAt'> & { time: string; capacity: number };

// prettier-ignore
const RECURRING_MATCHES: RecurringMatch[] = [
  { ...FUTSAL, time: '09:00', host: 'Hana', stadium: 'Canal Side Arena', feeNote: '£5 each', notes: 'Friendly pace, all levels. Flat soles only.' },
  { time: '12:30', host: 'Owen', stadium: 'Signal Box Cage', durationMin: 45, capacity: 10, feeNote: '£4 each', notes: 'Lunchtime five-a-side. We start on the dot.' },
  { time: '15:00', host: 'Callum', stadium: 'Lea Meadow', capacity: 14, feeNote: 'Free', notes: 'Jumpers for goalposts. Bring a dark and a light shirt.' },
  { ...FUTSAL, time: '18:00', host: 'Bea', stadium: 'Arches Futsal Hall', slots: [GOALKEEPER_SLOT], feeNote: '£7 each, keepers free' },
  { time: '18:30', host: 'Owen', stadium: 'Orchard Common', capacity: 16, feeNote: '£3 each', notes: 'Eight-a-side under the lights.' },
  { time: '19:00', host: 'Hana', stadium: 'Lantern Fields', durationMin: 60, capacity: 14, slots: [GOALKEEPER_SLOT, GOALKEEPER_SLOT], feeNote: '£6 each' },
  { ...FUTSAL, time: '20:00', host: 'Callum', stadium: 'Foundry Courts', feeNote: '£6 each', notes: 'A quick game for regular players.' },
  { ...FUTSAL, time: '21:00', host: 'Bea', stadium: 'Windmill Sports Dome', feeNote: '£5 each' },
];

// prettier-ignore
const TEAM_MATCHES: (Omit<TeamMatchOptions, 'startAt'> & { dayOffset: number; time: string })[] = [
  { dayOffset: 2, time: '19:30', home: 'Flyover FC', stadium: 'Flyover Futsal', durationMin: 60, slots: [{ side: 'home', position: 'FW' }], feeNote: '£30 a team' },
  { dayOffset: 6, time: '19:30', home: 'Peckham Wanderers', away: 'Holloway Athletic', stadium: 'Brickfield Rec' },
  { dayOffset: 11, time: '20:30', home: 'Flyover FC', stadium: 'Flyover Futsal', durationMin: 60, feeNote: '£30 a team' },
  { dayOffset: 13, time: '14:00', home: 'Holloway Athletic', away: 'Peckham Wanderers', stadium: 'Northfield Park', slots: [{ side: 'away', position: 'DF' }] },
];

export function listCalendarPlayers(firstIndex: number, count: number): DemoNickname[] {
  const start = firstIndex % CALENDAR_PLAYERS.length;
  return [...CALENDAR_PLAYERS, ...CALENDAR_PLAYERS].slice(start, start + count);
}

/** Posts four to six recurring matches a day. The nearer a match is, the more players it has. */
export async function seedCalendar(seeder: MatchSeeder): Promise<void> {
  for (let dayOffset = 0; dayOffset < DAY_COUNT; dayOffset += 1) {
    for (const [index, { time, ...options }] of RECURRING_MATCHES.entries()) {
      const rotationIndex = (dayOffset + index * 2) % 5;
      if (dayOffset === EMPTY_DAY_OFFSET || rotationIndex > 2) continue;

      const approvedCount = Math.max(rotationIndex, options.capacity - dayOffset - rotationIndex * 2);
      const approved = listCalendarPlayers(dayOffset * 3 + index * 7, approvedCount);
      await seeder.postGeneralMatch({ ...options, approved, startAt: seeder.getInstant(dayOffset, time) });
    }
  }
  for (const { dayOffset, time, ...options } of TEAM_MATCHES) {
    await seeder.postTeamMatch({ ...options, startAt: seeder.getInstant(dayOffset, time) });
  }
}
