import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FLOATING_ACTION_CLEARANCE, FloatingAction } from '@/components/ui/FloatingAction';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { useImportFailures, useRecords } from '@/records';
import { ImportFailureBanners, useRefreshRecords } from '@/recordSync';

import { buildReportListRows, type ReportListRow } from '../reportListRows';
import { ReportCard } from './ReportCard';
import { ReportListEmptyState } from './ReportListEmptyState';
import { SeasonCard } from './SeasonCard';

function renderRow(row: ReportListRow): ReactElement {
  switch (row.kind) {
    case 'season':
      return <SeasonCard year={row.year} totals={row.totals} />;
    case 'unownedHeading':
      return <Section title="Only on this phone" />;
    case 'record':
      return <ReportCard record={row.record} />;
  }
}

export function ReportList(): ReactNode {
  const navigation = useNavigation();
  const query = useRecords();
  const refreshRecords = useRefreshRecords();
  const hasImportFailure = useImportFailures().length > 0;
  const rows = query.data && buildReportListRows(query.data);

  return (
    <View className="flex-1">
      <PagedList
        query={query}
        items={rows}
        renderItem={renderRow}
        getItemType={(row) => row.kind}
        header={hasImportFailure ? <ImportFailureBanners /> : undefined}
        emptyState={<ReportListEmptyState />}
        bottomPadding={FLOATING_ACTION_CLEARANCE}
        onRefresh={refreshRecords}
      />
      {rows && rows.length > 0 && (
        <FloatingAction>
          <Button
            label="Record"
            accessibilityLabel="Record a match"
            icon="stopwatch-outline"
            variant="accent"
            onPress={() => navigation.navigate('Recorder')}
          />
        </FloatingAction>
      )}
    </View>
  );
}
