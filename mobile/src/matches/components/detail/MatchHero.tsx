import { getCurrentMatchStatus, type Match, SPORT_LABELS } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatDate, formatTime, getTimeZoneLabel } from '@/lib/dateFormats';
import { joinDetails } from '@/lib/textFormats';
import { useNow } from '@/lib/useNow';
import { getMatchStatusChip } from '@/matchCards';
import { useServices } from '@/services';

import { shareMatch } from '../../externalLinks';
import { HeroHost } from './HeroHost';
import { HeroOccupancy } from './HeroOccupancy';
import { HeroTeam } from './HeroTeam';

/** A longer headline, such as "10:30 PM", takes a smaller type size to fit between the two columns. */
const MAX_DISPLAY_LENGTH = 5;

type Props = { match: Match };

export function MatchHero({ match }: Props): ReactNode {
  const { apiUrl } = useServices();
  const status = getCurrentMatchStatus(match, useNow());
  const {
    startAt,
    score,
    stadium: { timeZone },
  } = match;
  const isTeamMatch = match.type === 'team';
  const headline = score ? `${score.home}–${score.away}` : formatTime(startAt, timeZone);
  const timeZoneLabel = score ? null : getTimeZoneLabel(startAt, timeZone);

  return (
    <DetailHeader
      isHero
      title={isTeamMatch ? 'Team match' : 'General match'}
      subtitle={joinDetails(SPORT_LABELS[match.sport], `${match.durationMin} min`)}
      action={
        <IconButton icon="share-outline" label="Share match" onPress={() => shareMatch(match, apiUrl)} />
      }
    >
      <View className="-mx-2.5 flex-row justify-center gap-2 pb-1">
        {isTeamMatch ? <HeroTeam team={match.homeTeam} side="home" /> : <HeroHost host={match.host} />}
        <View className="items-center">
          <Text
            variant={headline.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
            weight="extrabold"
            color="on-chrome"
            maxFontSizeMultiplier={1.1}
          >
            {headline}
          </Text>
          {timeZoneLabel !== null && (
            <Text variant="micro" color="accent">
              {timeZoneLabel}
            </Text>
          )}
          <Text color="chrome-muted">{formatDate(startAt, 'medium', timeZone)}</Text>
          <Chip {...getMatchStatusChip(status)} className="mt-2" />
        </View>
        {isTeamMatch ? <HeroTeam team={match.awayTeam} side="away" /> : <HeroOccupancy match={match} />}
      </View>
    </DetailHeader>
  );
}
