import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Stripes } from '@/components/ui/Stripes';
import { Text } from '@/components/ui/Text';

const TABS = [
  { name: 'Matches', label: 'Matches', icon: 'football' },
  { name: 'Map', label: 'Map', icon: 'map' },
  { name: 'Team', label: 'Team', icon: 'shield' },
  { name: 'Activity', label: 'My Activity', icon: 'calendar' },
  { name: 'Profile', label: 'Profile', icon: 'person' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View role="tablist" className="flex-row px-1" style={{ paddingBottom: insets.bottom }}>
      <Stripes />
      {TABS.map(({ name, label, icon }) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? 'accent' : 'chrome-muted';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="min-h-[58px] flex-1 items-center justify-center gap-0.5 pt-1 active:opacity-70"
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text variant="micro" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
