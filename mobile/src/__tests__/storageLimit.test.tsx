import { addLocalDays, type Match, MAX_MESSAGE_LENGTH, MINUTE_MS, PAGE_SIZE } from '@nearpost/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { startCachePersistence } from '@/api/cachePersistence';
import { createQueryClient } from '@/api/queryClient';
import { getListedBodies, sendText, waitUntilJoined } from '@/chat/__tests__/chatRoomActions';
import { discoveryKeys } from '@/discovery/queryKeys';
import { buildStorageKey } from '@/lib/storageKeys';

import { createChatRoom, sendMessage } from '../../../server/testing/factories/chat';
import type { TestPlayer } from '../../../server/testing/factories/players';
import { buildRecord, buildSamples } from '../../../server/testing/factories/records';
import { launchApp } from '../../testing/launchApp';
import { setUpServer } from '../../testing/setUpServer';
import type { TestDevice } from '../../testing/testDevice';

const server = setUpServer();
const RECORD_COUNT = 30;
const SAMPLE_COUNT = 5400;
const DATE_COUNT = 60;
const MATCHES_PER_DATE = 40;
const MESSAGE_COUNT = 5000;

jest.setTimeout(10 * MINUTE_MS);

async function readAsyncStorage() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([_key, value]) => value).join('');
}

async function readQueryCache(player: TestPlayer) {
  return (await AsyncStorage.getItem(buildStorageKey(player.id, 'queryCache'))) ?? '';
}

/** Persists the query cache that results from browsing the dates. */
async function cacheBrowsedDates(player: TestPlayer, match: Match) {
  const queryClient = createQueryClient();
  const persistence = await startCachePersistence(queryClient, player.id);
  for (let dayIndex = 0; dayIndex < DATE_COUNT; dayIndex += 1) {
    const date = addLocalDays('2030-01-01', dayIndex);
    queryClient.setQueryData(discoveryKeys.matches({ date, region: match.stadium.region }), {
      pages: [{ items: Array(MATCHES_PER_DATE).fill(match), nextCursor: null }],
      pageParams: [null],
    });
  }
  await waitFor(async () => expect((await readQueryCache(player)).length).toBeGreaterThan(500_000));
  persistence.stopSaving();
}

async function insertLongMessages(sender: TestPlayer, match: Match) {
  await sendMessage(server, sender, match.id, 'a'.repeat(MAX_MESSAGE_LENGTH));
  await server.pool.query(
    `INSERT INTO chat_messages (id, match_id, sender_id, body, sent_at)
     SELECT gen_random_uuid(), match_id, sender_id, body, sent_at - index * interval '1 second'
     FROM chat_messages, generate_series(1, $1) index`,
    [MESSAGE_COUNT - 1],
  );
}

async function scrollToOldestMessage() {
  await waitUntilJoined();
  for (let loadedCount = 2 * PAGE_SIZE; loadedCount <= MESSAGE_COUNT; loadedCount += PAGE_SIZE) {
    await fireEventAsync(screen.getByLabelText('Conversation'), 'endReached');
    await waitFor(() => expect(getListedBodies().length).toBe(loadedCount), { interval: 10 });
  }
}

async function importRecords({ watch }: TestDevice, ownerId: string) {
  const records = Array.from({ length: RECORD_COUNT }, () => buildRecord());
  for (const record of records) watch.addRecord({ record, samples: buildSamples(SAMPLE_COUNT), ownerId });
  await waitFor(async () => expect(await watch.gateway.listInboxEntryIds()).toEqual([]));
  return records;
}

it('restores 30 reports and a chat offline from under 1 MB of AsyncStorage, after 60 dates and 5,000 messages', async () => {
  const { host, player, match, path } = await createChatRoom(server);
  await cacheBrowsedDates(player, match);
  await insertLongMessages(host, match);
  const app = await launchApp(server, { player, path });
  const records = await importRecords(app, player.id);
  await scrollToOldestMessage();
  await sendText('Newest message');
  await waitFor(async () => expect((await readQueryCache(player)).includes('Newest message')).toBe(true));

  await app.setOnline(false);
  await app.restartApp({ path });

  expect(await screen.findByText('Newest message')).toBeVisible();
  for (const record of records) {
    await app.restartApp({ path: `/reports/${record.id}` });
    expect(await screen.findByRole('img', { name: /^Heart rate chart/ })).toBeOnTheScreen();
  }
  const storedText = await readAsyncStorage();
  expect(Buffer.byteLength(storedText)).toBeLessThan(1_000_000);
  expect(storedText.match(/heartRates|latitudes|sprintCount/g)).toBeNull();
});
