export const accountDeletionKeys = {
  recovery: ['accountDeletion', 'recovery'] as const,
};
