import { recordKeys } from '@/records';

export const recordSyncKeys = {
  pendingOptOut: [...recordKeys.all, 'pendingOptOut'] as const,
};
