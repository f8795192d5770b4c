import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Stripes } from '@/components/ui/Stripes';
import { GUTTER } from '@/theme/measures';

import { AuthHero, type AuthHeroProps } from './AuthHero';

/** Space above the keyboard for what follows the last field, down to the submit button. */
const KEYBOARD_CLEARANCE = 160;

type Props = AuthHeroProps & { children: ReactNode };

/** The frame of each sign-in step. The hero scrolls with the form, to leave room for the keyboard. */
export function AuthLayout({ children, ...heroProps }: Props): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background">
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <AuthHero {...heroProps} />
        <View className="gap-3 px-gutter pt-3" style={{ paddingBottom: GUTTER + insets.bottom }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {/* Keeps the light status bar legible after the hero has scrolled away. */}
      <View className="absolute inset-x-0 top-0" style={{ height: insets.top }}>
        <Stripes />
      </View>
    </View>
  );
}
