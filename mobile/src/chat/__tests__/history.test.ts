import type { ChatMessagePage } from '@nearpost/domain';

import { ApiError } from '@/api/errors';

import {
  addLiveMessage,
  addMessages,
  type ChatHistory,
  EMPTY_HISTORY,
  extendHistory,
  syncHistory,
} from '../history';
import { buildMessage } from './testMessages';

function buildHistory(indexes: number[], syncedIndex: number): ChatHistory {
  const history = { ...EMPTY_HISTORY, revision: 'first', syncedSentAt: buildMessage(syncedIndex).sentAt };
  return addMessages(
    history,
    indexes.map((index) => buildMessage(index)),
  );
}

function buildPage(indexes: number[], overrides: Partial<ChatMessagePage> = {}): ChatMessagePage {
  return {
    items: indexes.map((index) => buildMessage(index)),
    nextCursor: null,
    revision: 'first',
    ...overrides,
  };
}

function listIndexes(history: ChatHistory) {
  return history.messages.map((message) => Number(message.id));
}

describe('syncHistory', () => {
  it('catches up from the last synced message, not from a live message after a gap', async () => {
    const fetchPage = jest.fn().mockResolvedValue(buildPage([2, 3]));

    const history = await syncHistory({ fetchPage, getHistory: () => buildHistory([1, 3], 1) });

    expect(fetchPage).toHaveBeenCalledWith({ afterSentAt: buildMessage(1).sentAt });
    expect(listIndexes(history)).toEqual([3, 2, 1]);
  });

  it('keeps a live message that arrives after the server has read the page', async () => {
    let cachedHistory = buildHistory([1], 1);
    async function fetchPage() {
      cachedHistory = addMessages(cachedHistory, [buildMessage(3)]);
      return buildPage([2]);
    }

    expect(listIndexes(await syncHistory({ fetchPage, getHistory: () => cachedHistory }))).toEqual([3, 2, 1]);
  });

  it('discards the cached messages when the revision has changed', async () => {
    const fetchPage = async () => buildPage([2], { revision: 'second' });

    expect(
      listIndexes(await syncHistory({ fetchPage, getHistory: () => buildHistory([1, 2, 3], 2) })),
    ).toEqual([2]);
  });

  it('restarts from the newest page when catch-up exceeds its page limit', async () => {
    const history = await syncHistory({
      fetchPage: async ({ order }) => buildPage(order === 'desc' ? [900] : [2], { nextCursor: 'cursor' }),
      getHistory: () => buildHistory([1], 1),
    });

    expect(history).toMatchObject({ messages: [{ id: '900' }], hasOlderMessages: true });
  });

  it('discards the cached messages on a 403', async () => {
    const fetchPage = jest.fn().mockRejectedValue(new ApiError('expired', 'This chat has closed', 403));

    const history = await syncHistory({ fetchPage, getHistory: () => buildHistory([1], 1) });

    expect(history).toMatchObject({ refusal: 'expired', messages: [] });
  });

  it('does not treat a 401 as a refusal', async () => {
    const error = new ApiError('unauthenticated', 'Sign in to continue.', 401);
    const fetchPage = jest.fn().mockRejectedValue(error);

    await expect(syncHistory({ fetchPage, getHistory: () => buildHistory([1], 1) })).rejects.toBe(error);
  });
});

describe('addLiveMessage', () => {
  it('ignores a resent message that is older than the loaded pages', () => {
    expect(listIndexes(addLiveMessage(buildHistory([900], 900), buildMessage(1)))).toEqual([900]);
  });
});

describe('extendHistory', () => {
  it('ignores its page when a sync has replaced the history during the request', async () => {
    let cachedHistory = buildHistory([2], 2);
    async function fetchPage() {
      cachedHistory = buildHistory([900], 900);
      return buildPage([1]);
    }

    expect(listIndexes(await extendHistory({ fetchPage, getHistory: () => cachedHistory }))).toEqual([900]);
  });
});
