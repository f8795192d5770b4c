export const chatKeys = {
  history: (matchId: string) => ['chat', 'history', matchId] as const,
};
