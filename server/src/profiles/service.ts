import type { PlayerProfile, User } from '@nearpost/domain';

import { selectAttendanceCounts } from '../applications';
import { hasBlock } from '../blocks';
import type { ServiceContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { insertImage } from '../images';
import { selectUserTeams } from '../teams';
import { getUser, lockUserForUpdate } from '../users';
import { deleteAvatar, updateAvatar } from './queries';

export async function getPlayerProfile(
  { pool, clock }: ServiceContext,
  readerId: string,
  playerId: string,
): Promise<PlayerProfile> {
  const [user, attendanceCounts, teams, isBlocked] = await Promise.all([
    getUser(pool, playerId),
    selectAttendanceCounts(pool, playerId, clock.now()),
    selectUserTeams(pool, playerId),
    hasBlock(pool, { blockerId: readerId, blockedId: playerId }),
  ]);
  // Listed one by one, so that a field added to User stays private.
  const { id, nickname, positions, avatarUrl, homeRegion, isFreeAgent, createdAt } = user;
  const publicFields = { id, nickname, positions, avatarUrl, homeRegion, isFreeAgent, createdAt };
  return { ...publicFields, ...attendanceCounts, teams, isBlocked };
}

/** Removes the avatar when `content` is null. */
export function replaceAvatar(
  { pool, clock }: ServiceContext,
  userId: string,
  content: Buffer | null,
): Promise<User> {
  return runInTransaction(pool, async (client) => {
    await lockUserForUpdate(client, userId);
    await deleteAvatar(client, userId);
    if (content) await updateAvatar(client, userId, await insertImage(client, content, clock.now()));
    return getUser(client, userId);
  });
}
