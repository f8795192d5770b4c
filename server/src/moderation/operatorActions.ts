import type { PoolClient } from 'pg';

import { removeMessage } from '../chat';
import { removeUserFromMatches } from '../hosting';
import { deleteAvatar } from '../profiles';
import { removeUserFromTeams } from '../rosters';
import { deleteUserSessions } from '../sessions';
import { deleteTeamLogo } from '../teams';
import {
  resetNickname,
  resetTeamName,
  resolveAbuseReport,
  type ResourceName,
  updateSuspendedAt,
} from './operatorQueries';

export type OperatorAction = {
  name: string;
  resourceName: ResourceName;
  description: string;
  /** Runs in a transaction that holds the lock of the resource with `id`. */
  applyAction(client: PoolClient, id: string, now: Date): Promise<unknown>;
};

/** Also removes the user from teams and future matches, so that nobody waits for their answer. */
async function suspendAccount(client: PoolClient, userId: string, now: Date): Promise<void> {
  // Teams precede matches, so that a team match passes to the new leader instead of being cancelled.
  await removeUserFromTeams(client, userId, now);
  await removeUserFromMatches(client, userId, now);
  await deleteUserSessions(client, userId);
  await updateSuspendedAt(client, userId, now);
}

export const OPERATOR_ACTIONS: OperatorAction[] = [
  {
    name: 'resolve',
    resourceName: 'open report',
    description: 'Close a report',
    applyAction: resolveAbuseReport,
  },
  {
    name: 'remove-message',
    resourceName: 'message',
    description: 'Delete a chat message for everyone',
    applyAction: removeMessage,
  },
  {
    name: 'remove-avatar',
    resourceName: 'account',
    description: "Delete a player's photo",
    applyAction: deleteAvatar,
  },
  {
    name: 'reset-nickname',
    resourceName: 'account',
    description: 'Replace a nickname with the default',
    applyAction: resetNickname,
  },
  {
    name: 'remove-logo',
    resourceName: 'team',
    description: "Delete a team's logo",
    applyAction: deleteTeamLogo,
  },
  {
    name: 'reset-team-name',
    resourceName: 'team',
    description: "Replace a team's name with the default",
    applyAction: resetTeamName,
  },
  {
    name: 'suspend',
    resourceName: 'account',
    description: 'Refuse sign-in, and remove the player from teams and future matches',
    applyAction: suspendAccount,
  },
  {
    name: 'reinstate',
    resourceName: 'account',
    description: 'Allow sign-in again; teams and matches are not restored',
    applyAction: (client, userId) => updateSuspendedAt(client, userId, null),
  },
];
