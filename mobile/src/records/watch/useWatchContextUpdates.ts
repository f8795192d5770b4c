import { buildWatchContext, type MatchSummary, type User, type WatchContext } from '@nearpost/domain';
import { useEffect } from 'react';

import { useSchedule } from '@/schedule';
import { useServices } from '@/services';
import { useSession } from '@/session';

import { useRecordServices } from '../recordsContext';
import { saveMatchLabel } from '../store/recordWrites';
import { loadLastSchedule, saveLastContext } from './contextStorage';
import { useWatchStatus } from './hooks';

/** Until `schedule` loads, repeats the user's last one: an empty one would make the tile report no match. */
async function resolveWatchContext(
  user: User | null,
  schedule: MatchSummary[] | undefined,
): Promise<WatchContext> {
  const context = buildWatchContext(user, schedule ?? []);
  return user && !schedule ? { ...context, schedule: await loadLastSchedule(user.id) } : context;
}

/** Sends the watch the signed-in user and their schedule whenever either changes. */
export function useWatchContextUpdates(): void {
  const { watchGateway } = useServices();
  const { store } = useRecordServices();
  const { user } = useSession();
  const { data: watchStatus } = useWatchStatus();
  const { data: schedule } = useSchedule();

  useEffect(() => {
    let isSuperseded = false;

    async function sendContext(): Promise<void> {
      const context = await resolveWatchContext(user, schedule);
      if (!isSuperseded) await Promise.all([watchGateway.sendContext(context), saveLastContext(context)]);
    }

    // After a failure, the next change of watchStatus or the next launch sends it again.
    sendContext().catch(() => undefined);
    return () => {
      isSuperseded = true;
    };
  }, [watchGateway, watchStatus, user, schedule]);

  useEffect(() => {
    if (!schedule) return;
    // After a failure, a record gets its label from the server when it uploads.
    store
      .write(async (database) => {
        for (const { id, stadium } of schedule) {
          await saveMatchLabel(database, id, { stadiumName: stadium.name, timeZone: stadium.timeZone });
        }
      })
      .catch(() => undefined);
  }, [store, schedule]);
}
