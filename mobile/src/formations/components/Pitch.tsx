import {
  type Formation,
  type Lineup,
  listFormationSpots,
  type Position,
  POSITION_LABELS,
  type UserSummary,
} from '@nearpost/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PitchMarkings } from './PitchMarkings';

export const NAME_HEIGHT = 17;
const MAX_MARKER_SIZE = 44;

/** One spot of the lineup. `label` names it uniquely, such as "Defender 2". */
export type PitchCell = {
  spotIndex: number;
  position: Position;
  label: string;
  player: UserSummary | undefined;
  markerSize: number;
};

type Props = { formation: Formation; lineup: Lineup; renderCell(cell: PitchCell): ReactNode };

/** Fills the available space, and sizes the markers so that each fits its cell with its name. */
export function Pitch({ formation, lineup, renderCell }: Props): ReactNode {
  const [pitchHeight, setPitchHeight] = useState(Infinity);
  const spots = listFormationSpots(lineup.preset);

  return (
    <>
      <PitchMarkings />
      <View className="m-2 flex-1" onLayout={(event) => setPitchHeight(event.nativeEvent.layout.height)}>
        {spots.map((spot, spotIndex) => {
          const { position, x, y, width, height } = spot;
          const positionSpots = spots.filter((other) => other.position === position);
          const positionLabel = POSITION_LABELS[formation.sport][position];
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
                position,
                label:
                  positionSpots.length > 1
                    ? `${positionLabel} ${positionSpots.indexOf(spot) + 1}`
                    : positionLabel,
                player: formation.players.find(({ id }) => id === lineup.userIds[spotIndex]),
                markerSize: Math.min(MAX_MARKER_SIZE, Math.floor(pitchHeight * height) - NAME_HEIGHT - 2),
              })}
            </View>
          );
        })}
      </View>
    </>
  );
}
