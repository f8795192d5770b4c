import { buildWatchContext } from '@nearpost/domain';
import { useEffect } from 'react';

import { useSchedule } from '@/schedule';
import { useServices } from '@/services';
import { useSession } from '@/session';

import { useRecordServices } from '../recordsContext';
import { saveMatchLabel } from '../store/recordWrites';
import { useWatchStatus } from './hooks';

/** Sends the watch the signed-in user and their schedule whenever either changes. */
export function useWatchContextUpdates(): void {
  const { watchGateway } = useServices();
  const { store } = useRecordServices();
  const { user } = useSession();
  const { data: watchStatus } = useWatchStatus();
  const { data: schedule } = useSchedule();

  useEffect(() => {
    // A schedule that has not loaded is not an empty one, which would make the tile report no match.
    if (user && !schedule) return;
    // After a failure, the next change of watchStatus or the next launch sends it again.
    watchGateway.sendContext(buildWatchContext(user, schedule ?? [])).catch(() => undefined);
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
