export const scheduleKeys = { matches: ['schedule'] as const };
