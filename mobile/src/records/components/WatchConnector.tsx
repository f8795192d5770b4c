import { useInboxImport } from '../watch/useInboxImport';
import { useWatchContextUpdates } from '../watch/useWatchContextUpdates';

/** Exchanges data with the watch during one session. */
export function WatchConnector(): null {
  useInboxImport();
  useWatchContextUpdates();
  return null;
}
