export const authKeys = {
  options: ['auth', 'options'] as const,
};
