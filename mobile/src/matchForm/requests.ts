import {
  convertToInstant,
  type Match,
  type MatchFields,
  matchFieldsSchema,
  type MatchUpdate,
  type NewMatch,
} from '@nearpost/domain';

import type { MatchFormValues } from './formSchema';
import { convertToFormValues } from './formValues';
import { sortSlots } from './slotCounts';

function buildMatchFields(values: MatchFormValues): MatchFields {
  const { type, stadium, durationMin, capacity, slots, feeNote, notes } = values;
  if (!stadium) throw new Error('values.stadium is null: validate the form first');
  return {
    stadiumId: stadium.id,
    startAt: convertToInstant(values, stadium.timeZone),
    durationMin,
    capacity: type === 'general' ? capacity : slots.length,
    slots: sortSlots(slots),
    feeNote,
    notes,
  };
}

export function buildNewMatch(values: MatchFormValues, homeTeamId: string | undefined): NewMatch {
  const { id, type, sport, invitedTeam } = values;
  const teamFields = type === 'team' ? { homeTeamId, invitedTeamId: invitedTeam?.id } : {};
  return { ...buildMatchFields(values), ...teamFields, id, type, sport };
}

/** Returns only the fields in which `values` differs from `match`. */
export function buildMatchUpdate(values: MatchFormValues, match: Match): MatchUpdate {
  // An opponent can have joined since the draft was started, and now manages the away slots.
  const slots = values.slots.filter((slot) => slot.side !== 'away' || !match.awayTeam);
  const fields = buildMatchFields({ ...values, slots });
  const currentFields = buildMatchFields(convertToFormValues(match));
  const changedNames = matchFieldsSchema
    .keyof()
    .options.filter((name) => JSON.stringify(fields[name]) !== JSON.stringify(currentFields[name]));
  return Object.fromEntries(changedNames.map((name) => [name, fields[name]]));
}
