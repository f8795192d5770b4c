export * from './finishedRecord';
export * from './playTime';
export {
  applyRecorderAction,
  endRecorderIfExpired,
  getRecorderStatus,
  type RecorderAction,
  type RecorderEvents,
  type RecorderStatus,
  startRecorder,
} from './stateMachine';
export * from './view';
