export const accountDeletionKeys = {
  cleanup: ['accountDeletion', 'cleanup'] as const,
};
