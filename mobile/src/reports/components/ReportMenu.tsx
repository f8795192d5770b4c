import type { SampleSeries } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { showSuccessToast } from '@/lib/toasts';
import { type StoredRecord, useLinkRecord } from '@/records';

import { useExportGpx } from '../hooks';
import { LinkMatchSheet } from './LinkMatchSheet';

function getDeletionMessage({ ownerId, source }: StoredRecord): string {
  const locations = ownerId ? 'this phone and your account' : 'this phone';
  const watchNote =
    source === 'watch' ? ' Your watch keeps its own copy, but can’t bring the report back.' : '';
  return `Everything in it is removed from ${locations} for good.${watchNote}`;
}

type Props = { record: StoredRecord; samples: SampleSeries | null; isDeleting: boolean; onDelete(): void };

export function ReportMenu({ record, samples, isDeleting, onDelete }: Props): ReactNode {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'link' | 'delete' | null>(null);
  const linkRecord = useLinkRecord();
  const exportGpx = useExportGpx(record);
  const { ownerId, matchId } = record;

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function setMatch(newMatchId: string | null): void {
    closeSheet();
    linkRecord.mutate(
      { record, matchId: newMatchId },
      { onSuccess: () => showSuccessToast(newMatchId ? 'Report linked' : 'Report unlinked') },
    );
  }

  const items: MenuItem[] = [];
  if (ownerId && matchId) {
    items.push(
      {
        title: 'View match',
        icon: 'football-outline',
        onPress: () => navigation.navigate('MatchDetail', { matchId }),
      },
      { title: 'Unlink from match', icon: 'unlink-outline', onPress: () => setMatch(null) },
    );
  } else if (ownerId) {
    items.push({ title: 'Link to a match', icon: 'link-outline', onPress: () => setOpenSheet('link') });
  }
  if (samples && record.totals.distanceMeters !== null) {
    items.push({
      title: 'Export GPX',
      subtitle: 'Includes your track and heart rate',
      icon: 'share-outline',
      onPress: () => exportGpx.mutate(samples),
    });
  }
  items.push({
    title: 'Delete report',
    icon: 'trash-outline',
    tone: 'danger',
    onPress: () => setOpenSheet('delete'),
  });

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Report options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && <MenuSheet title="This report" items={items} onClose={closeSheet} />}
      {openSheet === 'link' && (
        <LinkMatchSheet recordStartedAt={record.startedAt} onSelect={setMatch} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this report?"
          message={getDeletionMessage(record)}
          confirmLabel="Delete for good"
          cancelLabel="Keep report"
          isLoading={isDeleting}
          onConfirm={onDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
