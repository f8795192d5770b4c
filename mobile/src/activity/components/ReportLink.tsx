import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Divider } from '@/components/ui/Divider';
import { TextButton } from '@/components/ui/TextButton';
import { useRecordOfMatch } from '@/records';

type Props = { matchId: string };

/** Renders nothing unless this phone has a record of the match. */
export function ReportLink({ matchId }: Props): ReactNode {
  const navigation = useNavigation();
  const { data: record } = useRecordOfMatch(matchId);
  if (!record) return null;

  return (
    <>
      <Divider className="mt-2.5" />
      <TextButton
        label="View report"
        onPress={() => navigation.navigate('MatchReport', { recordId: record.id })}
        className="-mb-2.5"
      />
    </>
  );
}
