import { SPORT_LABELS, type Team } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, type ChipContent } from '@/components/ui/Chip';
import { Crest } from '@/components/ui/Crest';
import { FittedText } from '@/components/ui/FittedText';
import { Stripes } from '@/components/ui/Stripes';
import { Text } from '@/components/ui/Text';
import { TeamRecordTiles, useTeamDescription, useTeamRecord } from '@/teams';
import { ThemeScope } from '@/theme/ThemeScope';

function getStatusChip({ isDisbanded, isOpen }: Team): ChipContent {
  if (isDisbanded) return { label: 'Disbanded', tone: 'danger' };
  return isOpen ? { label: 'Open to join', tone: 'primary' } : { label: 'Closed', tone: 'neutral' };
}

type Props = { team: Team };

export function TeamHero({ team }: Props): ReactNode {
  const description = useTeamDescription(team);
  const { data: record } = useTeamRecord(team.id);

  return (
    <ThemeScope isAlwaysDark>
      <View className="overflow-hidden rounded-hero border border-inset bg-chrome">
        <Stripes />
        <View className="gap-4 p-4">
          <View className="flex-row items-center gap-3.5">
            <Crest team={team} size={68} />
            <View className="flex-1">
              <FittedText role="heading" variant="title" weight="extrabold" color="on-chrome">
                {team.name}
              </FittedText>
              <Text variant="label" weight="regular" color="chrome-muted">
                {description}
              </Text>
              <View className="flex-row flex-wrap gap-1.5 pt-1.5">
                <Chip label={SPORT_LABELS[team.sport]} />
                <Chip {...getStatusChip(team)} />
              </View>
            </View>
          </View>
          <TeamRecordTiles record={record} />
        </View>
      </View>
    </ThemeScope>
  );
}
