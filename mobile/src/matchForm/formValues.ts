import { addLocalDays, getLocalDateTime, listManagedSides, type Match, type Sport } from '@nearpost/domain';
import { randomUUID } from 'expo-crypto';

import { getDeviceTimeZone } from '@/lib/dateFormats';

import type { MatchFormValues } from './formSchema';
import { STEP_INDEXES } from './steps';

export const SPORT_DEFAULTS: Record<Sport, Pick<MatchFormValues, 'capacity' | 'durationMin'>> = {
  soccer: { capacity: 14, durationMin: 90 },
  futsal: { capacity: 10, durationMin: 60 },
};

const DEFAULT_TIME = '19:00';
/** From this time of day, `DEFAULT_TIME` is too close for anyone to apply. */
const SAME_DAY_CUTOFF_TIME = '18:00';
const DAYS_PER_WEEK = 7;

type Presets = Partial<Pick<MatchFormValues, 'type' | 'sport' | 'date'>>;

export function buildBlankValues(
  { type = 'general', sport = 'soccer', date }: Presets,
  now: Date,
): MatchFormValues {
  const localNow = getLocalDateTime(now, getDeviceTimeZone());
  const firstDate = addLocalDays(localNow.date, localNow.time < SAME_DAY_CUTOFF_TIME ? 0 : 1);
  return {
    ...SPORT_DEFAULTS[sport],
    id: randomUUID(),
    stepIndex: 0,
    type,
    sport,
    invitedTeam: null,
    stadium: null,
    date: date && date > firstDate ? date : firstDate,
    time: DEFAULT_TIME,
    slots: [],
    feeNote: '',
    notes: '',
  };
}

/** Omits the slots of an opponent, which its own leader manages. */
export function convertToFormValues(match: Match): MatchFormValues {
  const { id, type, sport, stadium, durationMin, capacity, feeNote, notes } = match;
  const managedSides = listManagedSides(match, match.hostUserId);
  const slots = match.slots
    .filter((slot) => managedSides.includes(slot.side) && (type === 'team' || slot.position !== 'ANY'))
    .map(({ side, position }) => ({ side, position }));

  return {
    ...getLocalDateTime(match.startAt, stadium.timeZone),
    id,
    stepIndex: 0,
    type,
    sport,
    invitedTeam: null,
    stadium,
    durationMin,
    // Only a general match uses `capacity`. The default applies if the host changes the type.
    capacity: type === 'general' ? capacity : SPORT_DEFAULTS[sport].capacity,
    slots,
    feeNote,
    notes,
  };
}

/** Copies `match` to the same local time a week later, or as many weeks as it takes to be after `now`. */
export function buildHostAgainValues(match: Match, now: Date): MatchFormValues {
  const values = convertToFormValues(match);
  const localNow = getLocalDateTime(now, match.stadium.timeZone);

  let date = addLocalDays(values.date, DAYS_PER_WEEK);
  while (`${date}T${values.time}` <= `${localNow.date}T${localNow.time}`) {
    date = addLocalDays(date, DAYS_PER_WEEK);
  }
  return { ...values, id: randomUUID(), stepIndex: STEP_INDEXES.review, date };
}
