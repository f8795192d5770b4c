import type { MatchDetail } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ScrollBody } from '@/components/ui/ScrollBody';

import { ApplicantsSection } from './ApplicantsSection';
import { AwayLeaderControls } from './AwayLeaderControls';
import { ConfirmMatchBar } from './ConfirmMatchBar';
import { HostControls } from './HostControls';
import { MercenarySlotsSection } from './MercenarySlotsSection';
import { OpponentSection } from './OpponentSection';
import { PlayersSection } from './PlayersSection';
import { RejectedSection } from './RejectedSection';

type Props = { match: MatchDetail; onRefresh(): Promise<unknown> };

/** The body of Manage Match until the match starts. */
export function MatchPreparation({ match, onRefresh }: Props): ReactNode {
  const isHost = match.viewer.userId === match.hostUserId;
  const isTeamMatch = match.type === 'team';

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        {match.status === 'confirmed' && (
          <Banner icon="checkmark-circle" tone="primary" message="This match is confirmed." />
        )}
        <ApplicantsSection match={match} />
        {isTeamMatch && isHost && <OpponentSection match={match} />}
        {isTeamMatch ? <MercenarySlotsSection match={match} /> : <PlayersSection match={match} />}
        <RejectedSection match={match} />
        {isHost && <HostControls match={match} />}
        {!isHost && match.myApplication && <AwayLeaderControls teamApplication={match.myApplication} />}
      </ScrollBody>
      {match.actions.confirm.availability === 'enabled' && <ConfirmMatchBar matchId={match.id} />}
    </>
  );
}
