export const locationKeys = {
  permission: ['location', 'permission'] as const,
  position: ['location', 'position'] as const,
};
