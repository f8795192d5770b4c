import { useInboxImport, useWatchContextUpdates } from '../watch/hooks';

type Props = {
  /** True for the session that the app launched with; false after a sign-in or sign-out. */
  isRestoredSession: boolean;
};

/** Exchanges data with the watch during one session. */
export function WatchConnector({ isRestoredSession }: Props): null {
  useInboxImport();
  useWatchContextUpdates(isRestoredSession);
  return null;
}
