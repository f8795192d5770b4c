import type { Team, TeamDetail } from '@nearpost/domain';
import { createURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Share, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { showErrorToast } from '@/lib/toasts';
import { JoinTeamBar, RecruitPostsSection } from '@/recruitment';
import { useCurrentUser } from '@/session';
import { TeamResultList, useTeamRecord } from '@/teams';

import { useRefreshActiveQueries } from '../hooks';
import { DisbandTeamButton } from './DisbandTeamButton';
import { LeaderTools } from './LeaderTools';
import { LeaveTeamButton } from './LeaveTeamButton';
import { RosterSection } from './RosterSection';
import { TeamHero } from './TeamHero';
import { UpcomingMatchesSection } from './UpcomingMatchesSection';

function shareTeam({ id, name }: Team): void {
  const message = `Join ${name} on Nearpost: ${createURL(`/teams/${id}`)}`;
  Share.share({ message }).catch(() => showErrorToast('Couldn’t open sharing.'));
}

type Props = { team: TeamDetail };

/** A team's page, with the actions of the user's role in it. */
export function TeamOverview({ team }: Props): ReactNode {
  const user = useCurrentUser();
  const refreshQueries = useRefreshActiveQueries();
  const results = useTeamRecord(team.id).data?.recentResults ?? [];
  const role = team.members.find((member) => member.userId === user.id)?.role;

  return (
    <>
      <ScrollBody onRefresh={refreshQueries}>
        <TeamHero team={team} />
        {role === 'leader' && <LeaderTools teamId={team.id} />}
        {!team.isDisbanded && (
          <>
            <UpcomingMatchesSection teamId={team.id} userRole={role} />
            <RecruitPostsSection team={team} />
            <RosterSection team={team} isLeader={role === 'leader'} />
          </>
        )}
        {role && team.isOpen && (
          <Button
            label="Invite a friend"
            icon="share-outline"
            variant="tinted"
            size="small"
            onPress={() => shareTeam(team)}
          />
        )}
        {results.length > 0 && (
          <Section title="Recent results">
            <TeamResultList results={results} />
          </Section>
        )}
        {role && (
          <View className="gap-2 pt-3">
            {team.memberCount === 1 ? <DisbandTeamButton team={team} /> : <LeaveTeamButton team={team} />}
          </View>
        )}
      </ScrollBody>
      {!role && !team.isDisbanded && <JoinTeamBar team={team} />}
    </>
  );
}
