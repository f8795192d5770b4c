export * from './finishedRecord';
export * from './playTime';
export {
  applyRecorderAction,
  endRecorderIfExpired,
  getRecorderStatus,
  MAX_RECORDING_DURATION_MS,
  type RecorderAction,
  type RecorderEvents,
  type RecorderStatus,
  startRecorder,
} from './stateMachine';
export * from './view';
