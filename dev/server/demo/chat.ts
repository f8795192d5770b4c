import { randomUUID } from 'node:crypto';

import { type Match, MINUTE_MS } from '@nearpost/domain';

import { sendMessage } from '../../../server/src/chat';
import type { ServiceContext } from '../../../server/src/context';
import type { DemoMatches } from './matches';
import type { DemoNickname, DemoPlayers } from './players';

type DemoMessage = [minutesAgo: number, sender: DemoNickname, body: string];

const TEAM_MATCH_MESSAGES: DemoMessage[] = [
  [1400, 'Sam', 'Pitch 2 is booked. We’re in green, so bring anything but that.'],
  [1391, 'Diego', 'We’ll be in blue. Do you have a ref?'],
  [1388, 'Sam', 'Yes, same one as last time.'],
  [1387, 'Sam', 'It’s £6 each with the ref included.'],
  [11, 'Theo', 'Thanks for having me. Is there somewhere to lock a bike?'],
  [9, 'Amara', 'Racks are behind the pavilion, next to the changing rooms.'],
  [8, 'Amara', 'I’ll bring the match balls ⚽'],
];
const UNREAD_TEAM_MATCH_MESSAGES: DemoMessage[] = [[3, 'Freya', 'Trains are slow tomorrow, so leave early!']];

const GENERAL_MATCH_MESSAGES: DemoMessage[] = [
  [12, 'Priya', 'We’re on! The gate code is 4417.'],
  [10, 'Alex', 'Great. Studs or astros?'],
  [9, 'Priya', 'Astros or moulded studs. No metal ones on the 3G.'],
];

export async function seedChat(
  context: ServiceContext,
  { players, matches }: { players: DemoPlayers; matches: DemoMatches },
): Promise<void> {
  async function sendMessages(match: Match, messages: DemoMessage[]): Promise<void> {
    for (const [minutesAgo, sender, body] of messages) {
      const sentAt = new Date(context.clock.now().getTime() - minutesAgo * MINUTE_MS);
      const pastContext = { ...context, clock: { now: () => sentAt } };
      await sendMessage(pastContext, players[sender].id, { id: randomUUID(), matchId: match.id, body });
    }
  }

  await sendMessages(matches.roversVersusDockside, TEAM_MATCH_MESSAGES);
  await sendMessages(matches.startingSoon, GENERAL_MATCH_MESSAGES);
  // Every player has read the messages above.
  await context.pool.query(`DELETE FROM notifications WHERE kind = 'chat'`);
  await sendMessages(matches.roversVersusDockside, UNREAD_TEAM_MATCH_MESSAGES);
}
