import { isApplicationApproved, type MatchDetail } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { ApplicationGroups } from '../ApplicationGroups';
import { HostAgainButton } from '../HostAgainButton';
import { AttendanceRow } from './AttendanceRow';
import { ScoreSection } from './ScoreSection';

type Props = { match: MatchDetail; onRefresh(): Promise<unknown> };

function getEmptyStateText({ status }: MatchDetail): { title: string; message: string } {
  if (status === 'cancelled') {
    return { title: 'This match was cancelled', message: 'Its chat stays open for 7 days.' };
  }
  if (status === 'in_progress') {
    return { title: 'This match is in progress', message: 'Come back afterwards to mark who played.' };
  }
  return { title: 'This match has finished', message: 'There is nothing left for you to do.' };
}

/** The body of Manage Match for the host, once the match has started or been cancelled. */
export function MatchOutcome({ match, onRefresh }: Props): ReactNode {
  const { markAttendance, enterScore } = match.actions;
  const participants = match.applications.filter(isApplicationApproved);
  const hasAttendance = match.status === 'finished' && participants.length > 0;
  const isEditable = markAttendance.availability === 'enabled';

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        {enterScore.availability === 'enabled' && <ScoreSection match={match} />}
        {hasAttendance ? (
          <Section title="Attendance">
            <RowGroup>
              <ApplicationGroups
                applications={participants}
                sport={match.sport}
                renderRow={(application) => (
                  <AttendanceRow
                    key={application.id}
                    application={application}
                    sport={match.sport}
                    isEditable={isEditable}
                  />
                )}
              />
            </RowGroup>
            <Text variant="caption" color="muted">
              {isEditable
                ? 'Anyone left unmarked counts as played 24 hours after the match.'
                : markAttendance.message}
            </Text>
          </Section>
        ) : (
          <EmptyState icon="flag-outline" tone="neutral" {...getEmptyStateText(match)} />
        )}
      </ScrollBody>
      <BottomBar>
        <HostAgainButton matchId={match.id} />
      </BottomBar>
    </>
  );
}
