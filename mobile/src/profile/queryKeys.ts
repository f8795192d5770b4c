export const profileKeys = {
  detail: (userId: string) => ['profile', 'detail', userId] as const,
};
