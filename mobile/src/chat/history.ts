import type { ChatMessage, ChatMessagePage, ChatMessageQuery, ChatRefusal } from '@nearpost/domain';

import { ApiError } from '@/api/errors';

const MAX_PERSISTED_MESSAGE_COUNT = 100;
/** Above this page count, the newest page replaces the history, and the rest loads on scroll. */
const MAX_CATCH_UP_PAGE_COUNT = 4;

/** The cached messages and sync state of one room. */
export type ChatHistory = {
  refusal: ChatRefusal | null;
  /** Null until the first sync. */
  revision: string | null;
  /** Newest first. */
  messages: ChatMessage[];
  /** `messages` has no gap up to this time. A live message does not advance it, since one can follow a gap. */
  syncedSentAt: string;
  hasOlderMessages: boolean;
};

export const EMPTY_HISTORY: ChatHistory = {
  refusal: null,
  revision: null,
  messages: [],
  syncedSentAt: new Date(0).toISOString(),
  hasOlderMessages: false,
};

export type HistorySource = {
  fetchPage(query: ChatMessageQuery): Promise<ChatMessagePage>;
  /** Returns the current history, which live messages change during a request. */
  getHistory(): ChatHistory;
};

export function addMessages(history: ChatHistory, messages: ChatMessage[]): ChatHistory {
  const messagesById = new Map([...history.messages, ...messages].map((message) => [message.id, message]));
  return {
    ...history,
    messages: [...messagesById.values()].sort((first, second) => (first.sentAt > second.sentAt ? -1 : 1)),
  };
}

/** Ignores a message in the synced range: a resend can return an old one, which paging would then skip to. */
export function addLiveMessage(history: ChatHistory, message: ChatMessage): ChatHistory {
  return message.sentAt > history.syncedSentAt ? addMessages(history, [message]) : history;
}

export function trimHistory(history: ChatHistory): ChatHistory {
  if (history.messages.length <= MAX_PERSISTED_MESSAGE_COUNT) return history;
  return {
    ...history,
    messages: history.messages.slice(0, MAX_PERSISTED_MESSAGE_COUNT),
    hasOlderMessages: true,
  };
}

/** Returns null when the cached messages cannot be continued. */
async function catchUpHistory({ fetchPage, getHistory }: HistorySource): Promise<ChatHistory | null> {
  const { revision, syncedSentAt } = getHistory();
  if (revision === null) return null;

  const newMessages: ChatMessage[] = [];
  let afterSentAt = syncedSentAt;
  for (let pageCount = 0; pageCount < MAX_CATCH_UP_PAGE_COUNT; pageCount += 1) {
    const page = await fetchPage({ afterSentAt });
    if (page.revision !== revision) return null;
    newMessages.push(...page.items);
    afterSentAt = page.items.at(-1)?.sentAt ?? afterSentAt;
    if (page.nextCursor) continue;

    const history = getHistory();
    const messages = history.messages.filter((message) => message.sentAt <= syncedSentAt);
    return addMessages({ ...history, messages, syncedSentAt: afterSentAt }, newMessages);
  }
  return null;
}

async function fetchNewestHistory({ fetchPage }: HistorySource): Promise<ChatHistory> {
  const { items, revision, nextCursor } = await fetchPage({ order: 'desc' });
  return {
    refusal: null,
    revision,
    messages: items,
    syncedSentAt: items[0]?.sentAt ?? EMPTY_HISTORY.syncedSentAt,
    hasOlderMessages: nextCursor !== null,
  };
}

/** Brings the history up to date. A refusal discards the cached messages. */
export async function syncHistory(source: HistorySource): Promise<ChatHistory> {
  const initialIds = new Set(source.getHistory().messages.map((message) => message.id));
  try {
    const history = (await catchUpHistory(source)) ?? (await fetchNewestHistory(source));
    const liveMessages = source
      .getHistory()
      .messages.filter((message) => !initialIds.has(message.id) && message.sentAt > history.syncedSentAt);
    return addMessages(history, liveMessages);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 403) throw error;
    return { ...EMPTY_HISTORY, refusal: error.code === 'expired' ? 'expired' : 'not_participant' };
  }
}

/** Adds the page before the oldest message, unless a sync has replaced the history in the meantime. */
export async function extendHistory({ fetchPage, getHistory }: HistorySource): Promise<ChatHistory> {
  const { revision, messages } = getHistory();
  const beforeSentAt = messages.at(-1)?.sentAt;
  const page = await fetchPage({ order: 'desc', beforeSentAt });

  const history = getHistory();
  if (history.revision !== revision || history.messages.at(-1)?.sentAt !== beforeSentAt) return history;
  return addMessages({ ...history, hasOlderMessages: page.nextCursor !== null }, page.items);
}
