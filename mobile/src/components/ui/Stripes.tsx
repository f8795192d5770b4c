import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import { usePalette } from '@/theme/ThemeScope';

/** Fills its parent with the chrome color and its diagonal stripes. */
export function Stripes(): ReactNode {
  const palette = usePalette();
  const patternId = useId();

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 bg-chrome">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={20}
            height={20}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)"
          >
            <Rect width={2} height={20} fill={palette.accent} fillOpacity={0.07} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
