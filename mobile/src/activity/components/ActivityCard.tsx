import { type ActivityItem, type ActivitySection, getMatchTitle, hasMatchStarted } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatusSummary } from '@/components/ui/StatusSummary';
import { joinDetails } from '@/lib/textFormats';
import { formatStartDateTime, formatStartTime, InvitationButtons } from '@/matches';

import { describeActivityItem } from '../labels';
import { ActivityDate } from './ActivityDate';
import { PendingApplicants } from './PendingApplicants';
import { ReportLink } from './ReportLink';

type Props = { item: ActivityItem; section: ActivitySection; now: Date };

export function ActivityCard({ item, section, now }: Props): ReactNode {
  const navigation = useNavigation();
  const { match, invitationId } = item;
  const { chip, detail } = describeActivityItem(item, section, now);
  const title = getMatchTitle(match);
  const startDateTime = formatStartDateTime(match);
  const hasApplicants = item.pendingCount > 0 && !hasMatchStarted(match, now);
  const isLarge = section === 'hosting' || section === 'invited' || hasApplicants;

  return (
    <Card variant={isLarge ? 'card' : 'row'}>
      <Pressable
        role="button"
        aria-label={[title, startDateTime, detail, chip.label].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
        className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
      >
        {!isLarge && <ActivityDate match={match} now={now} />}
        <StatusSummary
          title={title}
          titleVariant={isLarge ? 'cardTitle' : 'body'}
          subtitle={joinDetails(isLarge ? startDateTime : formatStartTime(match), detail)}
          chip={chip}
        />
      </Pressable>
      {hasApplicants && <PendingApplicants item={item} />}
      {invitationId !== null && section !== 'past' && (
        <View className="pt-3">
          <InvitationButtons key={invitationId} invitationId={invitationId} size="small" />
        </View>
      )}
      {section === 'past' && <ReportLink matchId={match.id} />}
    </Card>
  );
}
