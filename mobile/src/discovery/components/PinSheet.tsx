import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { MatchSummary, StadiumPin } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/textFormats';
import { useBackHandler } from '@/lib/useBackHandler';
import { MatchCard } from '@/matchCards';
import { GAP, GUTTER } from '@/theme/measures';
import { usePalette } from '@/theme/ThemeScope';

import { useMatches } from '../hooks';
import { formatMatchCount } from '../matchDays';

const SNAP_POINTS = ['52%', '96%'];
const CORNER_RADIUS = 28;

type Props = { pin: StadiumPin; date: string; onClose(): void };

/** Lists one stadium's matches. It is not modal: the map above it stays usable. */
export function PinSheet({ pin, date, onClose }: Props): ReactNode {
  const palette = usePalette();
  const matchesQuery = useMatches({ stadiumId: pin.id, date });
  useBackHandler(onClose);

  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which hides its content from VoiceOver.
      accessible={false}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enablePanDownToClose
      onClose={onClose}
      backgroundStyle={{
        backgroundColor: palette.background,
        borderRadius: CORNER_RADIUS,
        borderWidth: 1,
        borderColor: palette.border,
      }}
      handleIndicatorStyle={{ width: 48, backgroundColor: palette.outline }}
    >
      <View className="flex-row items-center gap-3 px-gutter pb-3">
        <View className="flex-1">
          <FittedText role="heading" variant="title" numberOfLines={2}>
            {pin.name}
          </FittedText>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {joinDetails(pin.address, formatMatchCount(pin.matchCount))}
          </Text>
        </View>
        <IconButton variant="inset" icon="close" label="Close" onPress={onClose} />
      </View>
      <BottomSheetFlatList
        data={matchesQuery.data}
        keyExtractor={(match: MatchSummary) => match.id}
        renderItem={({ item }: { item: MatchSummary }) => <MatchCard match={item} hidesStadium />}
        ListEmptyComponent={matchesQuery.data ? null : <QueryFallback query={matchesQuery} />}
        onEndReached={() => {
          if (matchesQuery.hasNextPage) void matchesQuery.fetchNextPage({ cancelRefetch: false });
        }}
        contentContainerStyle={{ gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
      />
    </BottomSheet>
  );
}
