import type { UserSummary } from '../users';

export type BlockedPlayer = UserSummary & { blockedAt: string };
