/** For a control that floats above a list or the map. */
export const FLOATING_SHADOW = { boxShadow: '0 2px 4px #0000004D' };
