import type { WatchContext } from '@nearpost/domain';

/**
 * `unsupported`: an iPhone, or an Android phone without the Wearable API.
 * `not_paired`: no paired watch has Nearpost installed.
 */
export type WatchStatus = 'unsupported' | 'not_paired' | 'disconnected' | 'connected';

export type WatchGateway = {
  getStatus(): Promise<WatchStatus>;
  /** Returns the unsubscribe function. */
  onStatusChange(listener: (status: WatchStatus) => void): () => void;

  /** Lists the durable inbox, oldest first. An entry stays, across restarts, until `deleteInboxEntry`. */
  listInboxEntryIds(): Promise<string[]>;
  /** Returns the unvalidated text of an entry, for `parseWatchRecordPayload`. Rejects if it is missing. */
  readInboxEntry(entryId: string): Promise<string>;
  deleteInboxEntry(entryId: string): Promise<void>;
  /** Calls `listener` after an entry is added to the inbox. Returns the unsubscribe function. */
  onRecordArrival(listener: () => void): () => void;

  /** Replaces the watch's user and schedule. A disconnected watch receives the latest on reconnection. */
  sendContext(context: WatchContext): Promise<void>;
};
