import {
  applyRecorderAction,
  buildFinishedRecord,
  endRecorderIfExpired,
  getRecorderStatus,
  getTileState,
  type MatchRecord,
  type RecorderAction,
  type RecorderEvents,
  type SampleSeries,
  startRecorder,
  type TileState,
  WATCH_PAYLOAD_VERSION,
} from '@nearpost/domain';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { WatchGateway } from '@/services';

import type { WatchSensors } from './generator/generateSamples';
import { createSimulatedWatchGateway, getWatchStatus } from './simulatedWatchGateway';
import { createInitialWatchState, type SimulatedWatchState, type WatchSwitches } from './simulatedWatchState';

type Options = {
  /** Supplies the samples of a recording when it ends. Without it, recordings hold events only. */
  generateSamples?(record: MatchRecord, sensors: WatchSensors): SampleSeries | null;
};

/** `ownerId` defaults to the user in the watch's context. */
type FinishedRecord = { record: MatchRecord; samples?: SampleSeries | null; ownerId?: string | null };

/** Every `nowMs` defaults to `Date.now()`. */
export type SimulatedWatch = {
  gateway: WatchGateway;
  store: StoreApi<SimulatedWatchState>;
  setSwitches(switches: Partial<WatchSwitches>): void;
  getTile(nowMs?: number): TileState;
  /** Returns the id of the future record. A null `matchId` starts a free recording. */
  startRecording(matchId: string | null, nowMs?: number): string;
  applyAction(action: RecorderAction, nowMs?: number): void;
  endRecordingIfExpired(nowMs?: number): void;
  addRecord(finishedRecord: FinishedRecord): void;
  resendRecord(recordId: string): void;
  deleteRecord(recordId: string): void;
  /** Writes `text` straight to the phone's inbox, to simulate a malformed or newer payload. */
  addInboxEntry(text: string): void;
};

export function createSimulatedWatch({ generateSamples }: Options = {}): SimulatedWatch {
  const store = createStore(createInitialWatchState);

  function getUserId(): string | null {
    return store.getState().context.user?.id ?? null;
  }

  function addInboxEntry(text: string): void {
    store.setState(({ inbox }) => ({ inbox: [...inbox, { id: randomUUID(), text }] }));
  }

  function setIsTransferred(recordId: string, isTransferred: boolean): void {
    store.setState(({ savedRecords }) => ({
      savedRecords: savedRecords.map((saved) =>
        saved.payload.record.id === recordId ? { ...saved, isTransferred } : saved,
      ),
    }));
  }

  function synchronizeWithPhone(): void {
    const state = store.getState();
    if (getWatchStatus(state) !== 'connected') return;

    store.setState({ context: state.sentContext });
    for (const { payload } of state.savedRecords.filter(({ isTransferred }) => !isTransferred).reverse()) {
      addInboxEntry(JSON.stringify(payload));
      setIsTransferred(payload.record.id, true);
    }
  }

  function addRecord({ record, samples = null, ownerId = getUserId() }: FinishedRecord): void {
    store.setState(({ savedRecords }) => ({
      savedRecords: [
        { payload: { version: WATCH_PAYLOAD_VERSION, ownerId, record, samples }, isTransferred: false },
        ...savedRecords.filter(({ payload }) => payload.record.id !== record.id),
      ],
    }));
    synchronizeWithPhone();
  }

  function readSamples(record: MatchRecord): SampleSeries | null {
    const { hasPermissions, hasGps, hasHeartRateSensor } = store.getState();
    const canSample = hasPermissions && (hasGps || hasHeartRateSensor);
    return canSample && generateSamples ? generateSamples(record, { hasGps, hasHeartRateSensor }) : null;
  }

  function updateRecording(getNextEvents: (events: RecorderEvents) => RecorderEvents): void {
    const { recording } = store.getState();
    if (!recording) return;

    const events = getNextEvents(recording.events);
    if (getRecorderStatus(events) === 'ended') {
      const record = buildFinishedRecord({ ...recording, source: 'watch' }, events);
      addRecord({ record, samples: readSamples(record), ownerId: recording.ownerId });
      store.setState({ recording: null });
    } else {
      store.setState({ recording: { ...recording, events } });
    }
  }

  return {
    gateway: createSimulatedWatchGateway(store),
    store,
    addRecord,
    addInboxEntry,
    setSwitches(switches) {
      store.setState(switches);
      synchronizeWithPhone();
    },
    getTile(nowMs = Date.now()) {
      const { context, isPhoneSupported, isPaired, hasPermissions } = store.getState();
      const input = { schedule: context.schedule, isPaired: isPhoneSupported && isPaired, hasPermissions };
      return getTileState(input, nowMs);
    },
    startRecording(matchId, nowMs = Date.now()) {
      const recording = store.getState().recording ?? {
        id: randomUUID(),
        matchId,
        ownerId: getUserId(),
        events: startRecorder(nowMs),
      };
      store.setState({ recording });
      return recording.id;
    },
    applyAction(action, nowMs = Date.now()) {
      updateRecording((events) => applyRecorderAction(events, action, nowMs));
    },
    endRecordingIfExpired(nowMs = Date.now()) {
      updateRecording((events) => endRecorderIfExpired(events, nowMs));
    },
    resendRecord(recordId) {
      setIsTransferred(recordId, false);
      synchronizeWithPhone();
    },
    deleteRecord(recordId) {
      store.setState(({ savedRecords }) => ({
        savedRecords: savedRecords.filter(({ payload }) => payload.record.id !== recordId),
      }));
    },
  };
}
