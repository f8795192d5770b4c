/** The formation pitch looks the same in both color schemes. */
export const PITCH_COLORS = { grass: '#0B5C42', band: '#0A533B', shade: '#08432F', line: '#FFFFFF33' };
