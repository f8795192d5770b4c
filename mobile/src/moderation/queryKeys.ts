export const moderationKeys = {
  blockedPlayers: ['moderation', 'blockedPlayers'] as const,
};
