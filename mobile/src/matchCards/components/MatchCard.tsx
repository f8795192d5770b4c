import { getMatchTitle, type MatchSummary, SPORT_LABELS } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FittedText } from '@/components/ui/FittedText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatDate, formatTime, getTimeZoneLabel } from '@/lib/dateFormats';
import { formatDistance } from '@/lib/numberFormats';
import { useNow } from '@/lib/useNow';

import { getAvailability, getMatchTypeChip } from '../labels';

type Props = {
  match: MatchSummary;
  distanceMeters?: number;
  /** For a list that spans several dates. */
  showsDate?: boolean;
  /** For a list under the stadium's name. The card shows the fee instead. */
  hidesStadium?: boolean;
  /** Replaces the default of opening Match Detail. */
  onPress?(): void;
};

function getHeadings(match: MatchSummary, hidesStadium: boolean): { title: string; subtitle: string } {
  const isGeneral = match.type === 'general';
  if (hidesStadium) {
    return {
      title: isGeneral ? `${match.capacity}-player match` : getMatchTitle(match),
      subtitle: match.feeNote,
    };
  }
  return { title: getMatchTitle(match), subtitle: isGeneral ? match.stadium.address : match.stadium.name };
}

export function MatchCard({
  match,
  distanceMeters,
  showsDate = false,
  hidesStadium = false,
  onPress,
}: Props): ReactNode {
  const navigation = useNavigation();
  const availability = getAvailability(match, useNow());
  const { startAt, stadium, capacity, openSlotCount } = match;

  const { title, subtitle } = getHeadings(match, hidesStadium);
  const date = showsDate ? formatDate(startAt, 'medium', stadium.timeZone) : null;
  const time = formatTime(startAt, stadium.timeZone);
  const timeZoneLabel = getTimeZoneLabel(startAt, stadium.timeZone);
  const distance = distanceMeters === undefined ? null : formatDistance(distanceMeters);
  const typeChip = getMatchTypeChip(match);
  const sport = SPORT_LABELS[match.sport];
  const labelParts = [
    title,
    date,
    time,
    timeZoneLabel,
    subtitle,
    distance,
    typeChip.label,
    sport,
    availability.label,
  ];

  return (
    <Card
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={onPress ?? (() => navigation.navigate('MatchDetail', { matchId: match.id }))}
      className="flex-row gap-3"
    >
      <View className={clsx('border-r border-border pr-3', showsDate && 'min-w-[84px]')}>
        {date !== null && (
          <Text variant="caption" weight="semibold" color="muted">
            {date}
          </Text>
        )}
        <Text variant="cardTitle" weight="extrabold">
          {time}
        </Text>
        <Text variant="caption" color="muted">{`${match.durationMin} min`}</Text>
        {timeZoneLabel !== null && (
          <Text variant="micro" color="accent-text" className="max-w-16 pt-1">
            {timeZoneLabel}
          </Text>
        )}
      </View>
      <View className="flex-1 gap-2">
        <View>
          <FittedText variant="cardTitle" numberOfLines={3}>
            {title}
          </FittedText>
          {subtitle !== '' && (
            <View className="flex-row gap-1">
              <Text variant="label" weight="regular" color="muted" numberOfLines={1} className="shrink">
                {subtitle}
              </Text>
              {distance !== null && (
                <Text
                  variant="label"
                  weight="regular"
                  color="muted"
                  className="shrink-0"
                >{`· ${distance}`}</Text>
              )}
            </View>
          )}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-1.5">
          <View className="shrink flex-row gap-1.5">
            <Chip {...typeChip} />
            <Chip label={sport} className="shrink" />
          </View>
          <Text variant="caption" weight="bold" color={availability.isOpen ? 'primary' : 'muted'}>
            {availability.label}
          </Text>
        </View>
        {availability.isOpen && openSlotCount > 0 && <ProgressBar fraction={1 - openSlotCount / capacity} />}
      </View>
    </Card>
  );
}
