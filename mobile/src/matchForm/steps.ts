import type { MatchFormValues } from './formSchema';

export const STEP_INDEXES = { match: 0, venue: 1, players: 2, review: 3 };

/** The steps of Create Match, each with the fields that must be valid to leave it. */
export const STEPS: { label: string; fieldNames: (keyof MatchFormValues)[] }[] = [
  { label: 'Match', fieldNames: ['type', 'sport'] },
  { label: 'Where & when', fieldNames: ['stadium', 'date', 'time', 'durationMin'] },
  { label: 'Players', fieldNames: ['capacity', 'slots', 'feeNote', 'notes'] },
  { label: 'Review', fieldNames: [] },
];
