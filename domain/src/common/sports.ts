import { z } from 'zod';

export const sportSchema = z.enum(['soccer', 'futsal']);
export type Sport = z.infer<typeof sportSchema>;

export const positionSchema = z.enum(['GK', 'DF', 'MF', 'FW']);
export type Position = z.infer<typeof positionSchema>;

export const slotPositionSchema = z.enum([...positionSchema.options, 'ANY']);
export type SlotPosition = z.infer<typeof slotPositionSchema>;

export const SPORT_LABELS: Record<Sport, string> = { soccer: 'Soccer', futsal: 'Futsal' };

export const POSITION_LABELS: Record<Sport, Record<SlotPosition, string>> = {
  soccer: { GK: 'Goalkeeper', DF: 'Defender', MF: 'Midfielder', FW: 'Forward', ANY: 'Any position' },
  futsal: { GK: 'Goalkeeper', DF: 'Fixo', MF: 'Ala', FW: 'Pivot', ANY: 'Any position' },
};

export const SHORT_POSITION_LABELS: Record<Sport, Record<SlotPosition, string>> = {
  soccer: { GK: 'GK', DF: 'DF', MF: 'MF', FW: 'FW', ANY: 'Any' },
  futsal: { GK: 'GK', DF: 'Fixo', MF: 'Ala', FW: 'Pivot', ANY: 'Any' },
};
