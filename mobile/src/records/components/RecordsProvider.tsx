import { type ReactNode, useEffect, useState } from 'react';

import { refreshQueries } from '@/api/refreshQueries';
import { type Services, useServices } from '@/services';
import { useSession } from '@/session';

import { recordKeys } from '../queryKeys';
import { RecordsContext, type RecordServices } from '../recordsContext';
import { RecordStore } from '../store/recordStore';
import { InboxImporter } from '../watch/inboxImporter';
import { WatchConnector } from './WatchConnector';

function createRecordServices({ openRecordDatabase, watchGateway }: Services): RecordServices {
  const store = new RecordStore(openRecordDatabase);
  return { store, importer: new InboxImporter(store, watchGateway) };
}

type Props = { children: ReactNode };

/** Renders `children` without waiting for the database: only the queries that read it can fail. */
export function RecordsProvider({ children }: Props): ReactNode {
  const services = useServices();
  const { user, queryClient } = useSession();
  const [recordServices] = useState(() => createRecordServices(services));

  useEffect(
    () => recordServices.store.subscribe(() => refreshQueries(queryClient, { queryKey: recordKeys.all })),
    [recordServices, queryClient],
  );

  return (
    <RecordsContext value={recordServices}>
      <WatchConnector key={user?.id ?? 'guest'} />
      {children}
    </RecordsContext>
  );
}
