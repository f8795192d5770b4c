import { type Application, getSlotLabel, type MatchDetail } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { joinDetails } from '@/lib/textFormats';

import { WithdrawSheet } from '../WithdrawSheet';

type Props = { match: MatchDetail; application: Application };

export function WithdrawBar({ match, application }: Props): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPending = application.status === 'pending';
  const subject =
    application.kind === 'team' ? match.viewer.ledTeam?.name : getSlotLabel(application, match.sport);

  return (
    <BottomBar>
      <Chip
        label={joinDetails(isPending ? 'Pending' : 'You’re in', subject)}
        tone={isPending ? 'accent' : 'primary'}
        icon={isPending ? 'time-outline' : 'checkmark-circle'}
        className="max-w-full self-center"
      />
      <Button
        label={isPending ? 'Withdraw application' : 'Withdraw from match'}
        variant="secondary"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <WithdrawSheet application={application} onClose={() => setIsSheetOpen(false)} />}
    </BottomBar>
  );
}
