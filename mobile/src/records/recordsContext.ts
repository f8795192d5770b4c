import { createContext, use } from 'react';

import type { RecordStore } from './store/recordStore';
import type { InboxImporter } from './watch/inboxImporter';

export type RecordServices = { store: RecordStore; importer: InboxImporter };

export const RecordsContext = createContext<RecordServices | null>(null);

export function useRecordServices(): RecordServices {
  const recordServices = use(RecordsContext);
  if (!recordServices) throw new Error('useRecordServices was called outside RecordsProvider');
  return recordServices;
}
