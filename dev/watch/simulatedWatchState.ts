import {
  buildWatchContext,
  type RecorderEvents,
  type WatchContext,
  type WatchRecordPayload,
} from '@nearpost/domain';

export type WatchSwitches = {
  /** False simulates an iPhone. */
  isPhoneSupported: boolean;
  isPaired: boolean;
  isConnected: boolean;
  hasPermissions: boolean;
  hasGps: boolean;
  hasHeartRateSensor: boolean;
};

type SimulatedRecording = {
  id: string;
  matchId: string | null;
  ownerId: string | null;
  events: RecorderEvents;
};

type SavedWatchRecord = { payload: WatchRecordPayload; isTransferred: boolean };

export type SimulatedWatchState = WatchSwitches & {
  /** The last context that reached the watch. */
  context: WatchContext;
  /** The last context that the phone sent. It becomes `context` once the watch is connected. */
  sentContext: WatchContext;
  recording: SimulatedRecording | null;
  /** Newest first. */
  savedRecords: SavedWatchRecord[];
  /** The phone's inbox, oldest first. */
  inbox: { id: string; text: string }[];
};

export function createInitialWatchState(): SimulatedWatchState {
  const context = buildWatchContext(null, []);
  return {
    isPhoneSupported: true,
    isPaired: true,
    isConnected: true,
    hasPermissions: true,
    hasGps: true,
    hasHeartRateSensor: true,
    context,
    sentContext: context,
    recording: null,
    savedRecords: [],
    inbox: [],
  };
}
