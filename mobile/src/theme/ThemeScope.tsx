import { vars } from 'nativewind';
import { createContext, type ReactNode, use } from 'react';
import { useColorScheme, View } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

function buildVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--color-${token}`, color])),
  );
}

const LIGHT_THEME = { palette: LIGHT_PALETTE, variables: buildVariables(LIGHT_PALETTE) };
const DARK_THEME = { palette: DARK_PALETTE, variables: buildVariables(DARK_PALETTE) };

const PaletteContext = createContext(LIGHT_PALETTE);

type Props = {
  /** Uses the dark palette whatever the system's color scheme is. */
  isAlwaysDark?: boolean;
  className?: string;
  children: ReactNode;
};

/** A view whose descendants resolve color classes and `usePalette` against one palette. */
export function ThemeScope({ isAlwaysDark, className, children }: Props): ReactNode {
  const colorScheme = useColorScheme();
  const { palette, variables } = isAlwaysDark || colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  return (
    <PaletteContext value={palette}>
      <View className={className} style={variables}>
        {children}
      </View>
    </PaletteContext>
  );
}

/** Color values, for props that take no class name. */
export function usePalette(): Palette {
  return use(PaletteContext);
}
