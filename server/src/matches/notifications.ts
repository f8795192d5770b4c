import type { MatchSummary } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { insertNotifications, type NewNotification } from '../notifications';
import { formatMatchStart } from './formatting';

type MatchNotification = Omit<NewNotification, 'target' | 'refId' | 'body'> & {
  /** A sentence without its full stop, shown before the stadium and time. */
  detail?: string;
};

export function describeMatch(match: MatchSummary): string {
  return `${match.stadium.name} · ${formatMatchStart(match)}`;
}

/** Writes a notification that opens `match`, and whose body says where and when it is. */
export async function notifyAboutMatch(
  client: PoolClient,
  match: MatchSummary,
  now: Date,
  { detail, ...notification }: MatchNotification,
): Promise<void> {
  if (notification.recipientIds.length === 0) return;
  const body = detail ? `${detail}. ${describeMatch(match)}` : describeMatch(match);
  await insertNotifications(client, { ...notification, target: 'match', refId: match.id, body }, now);
}
