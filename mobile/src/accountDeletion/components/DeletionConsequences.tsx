import type { Team } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Crest } from '@/components/ui/Crest';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useCurrentUser } from '@/session';
import { useMyTeams } from '@/teams';

function describeTeamChange(team: Team, userId: string): string {
  if (team.leaderId !== userId) return 'You leave the team';
  return team.memberCount > 1 ? 'Its longest-serving member becomes leader' : 'The team is disbanded';
}

export function DeletionConsequences(): ReactNode {
  const user = useCurrentUser();
  const { data: teams = [] } = useMyTeams();

  return (
    <>
      <Section title="Erased for good">
        <RowGroup>
          <Row
            icon="person-outline"
            tone="neutral"
            title="Your profile and messages"
            subtitle="Email, photo and everything you wrote in chat"
          />
          <Row
            icon="pulse-outline"
            tone="neutral"
            title="Your reports on our server"
            subtitle="Including heart rate and location"
          />
        </RowGroup>
      </Section>
      <Section title="What other players see">
        <RowGroup>
          <Row
            icon="calendar-outline"
            tone="neutral"
            title="Your matches"
            subtitle="Your spots reopen, and general matches you host are cancelled. Past matches show “Deleted player”."
          />
          {teams.map((team) => (
            <Row
              key={team.id}
              leading={<Crest team={team} />}
              title={team.name}
              subtitle={describeTeamChange(team, user.id)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
