export const formationKeys = {
  detail: (matchId: string) => ['formations', matchId] as const,
};
