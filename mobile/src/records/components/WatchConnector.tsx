import { useInboxImport, useWatchContextUpdates } from '../watch/hooks';

/** Exchanges data with the watch during one session. */
export function WatchConnector(): null {
  useInboxImport();
  useWatchContextUpdates();
  return null;
}
