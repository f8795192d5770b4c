import { isApplicationPending, type MatchDetail } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/lib/numberFormats';

import { ActionHint } from '../ActionHint';
import { HostAgainButton } from '../HostAgainButton';

type Props = { match: MatchDetail };

function describeNextTask({ actions, applications, score }: MatchDetail): string | null {
  const pendingCount = applications.filter(isApplicationPending).length;
  const hasUnmarkedAttendance = applications.some(({ status }) => status === 'approved');

  if (pendingCount > 0) return `${formatCount(pendingCount, 'applicant')} waiting`;
  if (actions.enterScore.availability === 'enabled' && !score) return 'Add the final score';
  if (actions.markAttendance.availability === 'enabled' && hasUnmarkedAttendance) return 'Mark who played';
  return null;
}

export function ManageBar({ match }: Props): ReactNode {
  const navigation = useNavigation();
  const nextTask = describeNextTask(match);

  return (
    <BottomBar>
      {nextTask !== null && <ActionHint text={nextTask} />}
      {match.status === 'cancelled' ? (
        <HostAgainButton matchId={match.id} />
      ) : (
        <Button
          label="Manage match"
          onPress={() => navigation.navigate('ManageMatch', { matchId: match.id })}
        />
      )}
    </BottomBar>
  );
}
