import {
  convertToInstant,
  findStartAtError,
  matchFieldsSchema,
  type TeamSummary,
  matchTypeSchema,
  type SlotInput,
  sportSchema,
  type Stadium,
} from '@nearpost/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const matchFormSchema = matchFieldsSchema
  .pick({ durationMin: true, capacity: true, feeNote: true, notes: true })
  .extend({
    /** Stays in the draft, so that posting again after a timeout makes no duplicate. */
    id: z.string(),
    /** The step of Create Match at which a restored draft opens. */
    stepIndex: z.int(),
    type: matchTypeSchema,
    sport: sportSchema,
    invitedTeam: z.custom<TeamSummary>().nullable(),
    stadium: z.custom<Stadium>().nullable(),
    /** `date` and `time` are in the stadium's time zone. */
    date: z.string(),
    time: z.string(),
    /** A team match's mercenary slots, or a general match's slots other than `ANY`. */
    slots: z.custom<SlotInput[]>(),
  })
  .superRefine((values, context) => {
    if (!values.stadium) {
      return context.addIssue({ code: 'custom', path: ['stadium'], message: 'Choose a stadium.' });
    }

    const error = findStartAtError(convertToInstant(values, values.stadium.timeZone), new Date());
    if (error) context.addIssue({ code: 'custom', path: ['time'], message: error.message });
  });

export type MatchFormValues = z.infer<typeof matchFormSchema>;
export type MatchForm = UseFormReturn<MatchFormValues>;
