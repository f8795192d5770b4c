/** In dp, for components that take `style`. They equal the `gutter` and `3` spacing classes. */
export const GUTTER = 20;
export const GAP = 12;

export const MOTION_DURATION_MS = 200;
