import type { SampleSeries } from '@nearpost/domain';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { LOCAL_QUERY_OPTIONS } from '@/api/queryOptions';
import { useAppQuery } from '@/api/useAppQuery';
import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';
import { useServices } from '@/services';
import { useApi, useSession } from '@/session';

import { deleteServerRecord, linkServerRecord, uploadRecord } from './api';
import { deleteLocalRecord, releaseLocalRecords } from './localDeletion';
import { recordKeys } from './queryKeys';
import { useRecordServices } from './recordsContext';
import type { RecordRelease } from './store/ownership';
import {
  selectSamples,
  selectVisibleRecord,
  selectVisibleRecordOfMatch,
  selectVisibleRecords,
} from './store/recordQueries';
import { assignRecordOwner, saveNewRecord, saveServerRecord } from './store/recordWrites';
import type { NewRecord, StoredRecord } from './types';

function useUserId(): string | null {
  return useSession().user?.id ?? null;
}

/** The user's records and those without an owner, newest first. It reads no samples. */
export function useRecords(): UseQueryResult<StoredRecord[]> {
  const { store } = useRecordServices();
  const userId = useUserId();
  return useAppQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: recordKeys.list,
    queryFn: () => store.read((database) => selectVisibleRecords(database, userId)),
  });
}

export function useRecord(recordId: string): UseQueryResult<StoredRecord | null> {
  const { store } = useRecordServices();
  const userId = useUserId();
  return useAppQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: recordKeys.detail(recordId),
    queryFn: () => store.read((database) => selectVisibleRecord(database, userId, recordId)),
  });
}

export function useRecordOfMatch(matchId: string): UseQueryResult<StoredRecord | null> {
  const { store } = useRecordServices();
  const userId = useUserId();
  return useAppQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: recordKeys.ofMatch(matchId),
    queryFn: () => store.read((database) => selectVisibleRecordOfMatch(database, userId, matchId)),
  });
}

export function useRecordSamples({ id, hasSamples }: StoredRecord): UseQueryResult<SampleSeries | null> {
  const { store } = useRecordServices();
  return useAppQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: recordKeys.samples(id, hasSamples),
    queryFn: () => store.read((database) => selectSamples(database, id)),
    // Samples never change, and are too large to keep in memory after their report closes.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useSavePhoneRecord(): UseMutationResult<void, Error, NewRecord> {
  const { store } = useRecordServices();
  return useSingleFlightMutation({
    mutationFn: (newRecord) =>
      store.write((database) => saveNewRecord(database, newRecord, null, new Date())),
  });
}

type RecordLink = { record: StoredRecord; matchId: string | null };

/** Sets or clears the match of a record that the user owns. */
export function useLinkRecord(): UseMutationResult<void, Error, RecordLink> {
  const { store } = useRecordServices();
  const api = useApi();
  return useSingleFlightMutation({
    async mutationFn({ record, matchId }) {
      if (record.syncState !== 'synced') await uploadRecord(api, record);
      const serverRecord = await linkServerRecord(api, record.id, matchId);
      await store.write((database) => saveServerRecord(database, serverRecord));
    },
  });
}

/** Deletes a record from the server if it has an owner, and then from this phone. */
export function useDeleteRecord(): UseMutationResult<void, Error, StoredRecord> {
  const { store } = useRecordServices();
  const { fileSharer } = useServices();
  const api = useApi();

  async function deleteFromServer(record: StoredRecord): Promise<void> {
    try {
      // The server remembers the deletion only of a record that it has, and a queued upload may be in flight.
      if (record.syncState !== 'synced') await uploadRecord(api, record);
      await deleteServerRecord(api, record.id);
    } catch (error) {
      const isAbsentFromServer = hasErrorCode(error, 'record_deleted', 'not_found', 'invalid_input');
      if (!isAbsentFromServer) throw error;
    }
  }

  return useSingleFlightMutation({
    async mutationFn(record) {
      if (record.ownerId) await deleteFromServer(record);
      await deleteLocalRecord({ store, fileSharer }, record.id);
    },
  });
}

export function useAddRecordToAccount(): UseMutationResult<void, Error, StoredRecord> {
  const { store } = useRecordServices();
  const userId = useUserId();
  return useSingleFlightMutation({
    async mutationFn(record) {
      if (!userId) throw new Error('useAddRecordToAccount was used without a signed-in user');
      await store.write((database) => assignRecordOwner(database, record, userId));
    },
  });
}

/** Returns the function that account deletion calls once the server has deleted the account. */
export function useReleaseRecords(): (release: RecordRelease) => Promise<void> {
  const { store } = useRecordServices();
  const { fileSharer } = useServices();
  return (release) => releaseLocalRecords({ store, fileSharer }, release);
}
