import {
  convertToInstant,
  getApplicationDeadline,
  padSlots,
  SPORT_LABELS,
  TEAM_SIDE_LABELS,
  teamSideSchema,
} from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatDate, formatTime, getTimeZoneLabel } from '@/lib/dateFormats';
import { formatCount } from '@/lib/numberFormats';
import { joinDetails } from '@/lib/textFormats';
import { useNow } from '@/lib/useNow';

import type { MatchFormValues } from '../formSchema';
import { useLedTeam } from '../hooks';
import { formatSlotCounts } from '../slotCounts';
import { STEP_INDEXES } from '../steps';
import { MATCH_TYPE_CONTENT } from './MatchTypeOption';

function describeSlots(values: MatchFormValues): { title: string; subtitle: string } {
  const { type, sport, capacity, slots } = values;
  if (type === 'general') {
    return {
      title: formatCount(capacity, 'spot'),
      subtitle: formatSlotCounts(padSlots(values), 'none', sport),
    };
  }

  return {
    title: slots.length > 0 ? formatCount(slots.length, 'mercenary', 'mercenaries') : 'No mercenaries',
    subtitle: teamSideSchema.options
      .filter((side) => slots.some((slot) => slot.side === side))
      .map((side) => `${TEAM_SIDE_LABELS[side]}: ${formatSlotCounts(slots, side, sport)}`)
      .join('\n'),
  };
}

type Props = { values: MatchFormValues; onEditStep(stepIndex: number): void };

export function MatchReview({ values, onEditStep }: Props): ReactNode {
  const { type, sport, invitedTeam, stadium, durationMin, feeNote, notes } = values;
  const homeTeam = useLedTeam(sport);
  const now = useNow();
  if (!stadium) return null;

  const { timeZone } = stadium;
  const startAt = convertToInstant(values, timeZone);
  const opponentText = invitedTeam ? `inviting ${invitedTeam.name}` : 'open to any opponent';

  return (
    <Section title="Check and post">
      <RowGroup>
        <Row
          icon={MATCH_TYPE_CONTENT[type].icon}
          title={joinDetails(MATCH_TYPE_CONTENT[type].title, SPORT_LABELS[sport])}
          subtitle={type === 'team' ? joinDetails(homeTeam?.name, opponentText) : null}
          onPress={() => onEditStep(STEP_INDEXES.match)}
        />
        <Row
          icon="location-outline"
          title={stadium.name}
          subtitle={stadium.address}
          onPress={() => onEditStep(STEP_INDEXES.venue)}
        />
        <Row
          icon="calendar-outline"
          title={formatDate(startAt, 'long', timeZone)}
          subtitle={joinDetails(
            formatTime(startAt, timeZone),
            getTimeZoneLabel(startAt, timeZone),
            `${durationMin} min`,
          )}
          onPress={() => onEditStep(STEP_INDEXES.venue)}
        />
        <Row
          icon="shirt-outline"
          {...describeSlots(values)}
          onPress={() => onEditStep(STEP_INDEXES.players)}
        />
        <Row
          icon="cash-outline"
          title={feeNote.trim() || 'No fee given'}
          onPress={() => onEditStep(STEP_INDEXES.players)}
        />
        {notes.trim() !== '' && (
          <Row
            icon="chatbox-outline"
            title="Notes"
            subtitle={notes.trim()}
            onPress={() => onEditStep(STEP_INDEXES.players)}
          />
        )}
      </RowGroup>
      {now >= getApplicationDeadline({ startAt }) && (
        <Banner icon="time-outline" message="Kick-off is too soon for anyone to apply." />
      )}
      <Text variant="caption" color="muted" className="text-center">
        Applications close 30 minutes before kick-off.
      </Text>
    </Section>
  );
}
