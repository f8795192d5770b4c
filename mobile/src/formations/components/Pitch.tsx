import {
  type Formation,
  type FormationSpot,
  type Lineup,
  listFormationSpots,
  POSITION_LABELS,
  SHORT_POSITION_LABELS,
  type Sport,
  type UserSummary,
} from '@nearpost/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PitchMarkings } from './PitchMarkings';

export const NAME_HEIGHT = 17;
const MAX_MARKER_SIZE = 44;
/** Five lines of 44 dp touch targets, and the margins. */
const MIN_HEIGHT = 236;

/** One spot of the lineup. `label` names it uniquely, such as "Defender 2". */
export type PitchCell = {
  spotIndex: number;
  label: string;
  shortLabel: string;
  player: UserSummary | undefined;
  markerSize: number;
};

function getSpotLabel(spot: FormationSpot, spots: FormationSpot[], sport: Sport): string {
  const positionLabel = POSITION_LABELS[sport][spot.position];
  const positionSpots = spots.filter(({ position }) => position === spot.position);
  return positionSpots.length > 1 ? `${positionLabel} ${positionSpots.indexOf(spot) + 1}` : positionLabel;
}

type Props = { formation: Formation; lineup: Lineup; renderCell(cell: PitchCell): ReactNode };

/** Fills the available space, and sizes the markers so that each fits its cell with its name. */
export function Pitch({ formation, lineup, renderCell }: Props): ReactNode {
  const [pitchHeight, setPitchHeight] = useState(Infinity);
  const spots = listFormationSpots(lineup.preset);

  return (
    <View className="grow" style={{ minHeight: MIN_HEIGHT }}>
      <PitchMarkings />
      <View
        className="absolute inset-2"
        onLayout={(event) => setPitchHeight(event.nativeEvent.layout.height)}
      >
        {spots.map((spot, spotIndex) => {
          const { position, x, y, width, height } = spot;
          return (
            <View
              key={spotIndex}
              className="absolute justify-center"
              style={{
                left: `${(x - width / 2) * 100}%`,
                top: `${(y - height / 2) * 100}%`,
                width: `${width * 100}%`,
                height: `${height * 100}%`,
              }}
            >
              {renderCell({
                spotIndex,
                label: getSpotLabel(spot, spots, formation.sport),
                shortLabel: SHORT_POSITION_LABELS[formation.sport][position],
                player: formation.players.find(({ id }) => id === lineup.userIds[spotIndex]),
                markerSize: Math.min(MAX_MARKER_SIZE, Math.floor(pitchHeight * height) - NAME_HEIGHT - 2),
              })}
            </View>
          );
        })}
      </View>
    </View>
  );
}
