import type { AbuseReportInput, AbuseTargetType } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useStoredValue } from '@/session';

import { AbuseReportForm } from './AbuseReportForm';

type Props = { targetType: AbuseTargetType; targetId: string; onClose(): void };

export function ReportSheet({ targetType, targetId, onClose }: Props): ReactNode {
  const draft = useStoredValue<AbuseReportInput>(`draft:abuseReport:${targetType}:${targetId}`);

  function finishReport(): void {
    draft.saveValue(null);
    onClose();
  }

  return (
    <Sheet title={`Report this ${targetType}`} onClose={onClose}>
      <Text color="muted">Only our moderators see your report and who sent it.</Text>
      {draft.isLoaded && (
        <AbuseReportForm targetType={targetType} targetId={targetId} draft={draft} onSend={finishReport} />
      )}
    </Sheet>
  );
}
