import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PITCH_COLORS } from '@/theme/pitchColors';

const BAND_COUNT = 12;
const LINE_STYLE = { borderColor: PITCH_COLORS.line };

export function PitchMarkings(): ReactNode {
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden rounded-card">
      {Array.from({ length: BAND_COUNT }, (_, index) => (
        <View
          key={index}
          className="flex-1"
          style={{ backgroundColor: index % 2 === 0 ? PITCH_COLORS.grass : PITCH_COLORS.band }}
        />
      ))}
      <View className="absolute inset-2 items-center justify-between rounded-xl border-2" style={LINE_STYLE}>
        <View className="h-[14%] w-1/2 border-x-2 border-b-2" style={LINE_STYLE} />
        <View className="w-full items-center justify-center">
          <View className="h-20 w-20 rounded-full border-2" style={LINE_STYLE} />
          <View className="absolute w-full border-t-2" style={LINE_STYLE} />
        </View>
        <View className="h-[14%] w-1/2 border-x-2 border-t-2" style={LINE_STYLE} />
      </View>
    </View>
  );
}
