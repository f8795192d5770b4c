import type { Reauthentication } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { clearPasswordFailures, runWithConfirmedPassword } from '../auth';
import { eraseUserMessages } from '../chat';
import type { ServiceContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { removeUserFromMatches } from '../hosting';
import { revokeResetCode } from '../passwords';
import { deleteAvatar } from '../profiles';
import { eraseUserRecords } from '../records';
import { removeUserFromTeams } from '../rosters';
import { deleteUserSessions } from '../sessions';
import { confirmSocialIdentity, deleteSocialGrants } from '../socialAuth';
import { lockUserForUpdate } from '../users';
import { anonymizeUser, eraseRemainingRows } from './queries';

async function eraseAccount(context: ServiceContext, client: PoolClient, userId: string): Promise<void> {
  const now = context.clock.now();
  const { email } = await lockUserForUpdate(client, userId);

  // Teams precede matches, so that a team match passes to the new leader instead of being cancelled.
  await removeUserFromTeams(client, userId, now);
  await removeUserFromMatches(client, userId, now);
  await eraseUserMessages(client, userId);
  await eraseUserRecords(client, userId);
  await deleteAvatar(client, userId);
  await revokeResetCode(context, client, email);
  await clearPasswordFailures(context, client, { userId, email });
  await deleteSocialGrants(client, email);
  await deleteUserSessions(client, userId);

  // Changing the unique email strengthens the lock to FOR UPDATE. That waits for every transaction that has
  // inserted a reference to the user, such as a notification, so that eraseRemainingRows sees it.
  await anonymizeUser(client, userId, now);
  await eraseRemainingRows(client, userId);
}

export async function deleteAccount(
  context: ServiceContext,
  userId: string,
  reauthentication: Reauthentication,
): Promise<void> {
  const transactionBody = (client: PoolClient): Promise<void> => eraseAccount(context, client, userId);
  if ('password' in reauthentication) {
    return runWithConfirmedPassword(
      context,
      { userId, password: reauthentication.password },
      transactionBody,
    );
  }

  await confirmSocialIdentity(context, userId, reauthentication);
  return runInTransaction(context.pool, transactionBody);
}
