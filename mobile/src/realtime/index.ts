export { getRetryDelayMs } from './realtimeConnection';
export { useConnectionId, useRealtime } from './realtimeContext';
export { RealtimeProvider } from './components/RealtimeProvider';
