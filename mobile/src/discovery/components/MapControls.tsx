import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { FLOATING_SHADOW } from '@/theme/shadows';

type Props = { isListVisible: boolean; onToggleList(): void; onRecenter(): void };

export function MapControls({ isListVisible, onToggleList, onRecenter }: Props): ReactNode {
  return (
    <View className="absolute bottom-5 right-gutter flex-row items-center gap-2">
      {!isListVisible && (
        <View className="rounded-button" style={FLOATING_SHADOW}>
          <IconButton variant="tinted" icon="locate" label="Recentre the map" onPress={onRecenter} />
        </View>
      )}
      <View className="rounded-button" style={FLOATING_SHADOW}>
        <Button
          variant="accent"
          size="small"
          icon={isListVisible ? 'map-outline' : 'list'}
          label={isListVisible ? 'Map' : 'List'}
          accessibilityLabel={isListVisible ? 'Show as a map' : 'Show as a list'}
          onPress={onToggleList}
        />
      </View>
    </View>
  );
}
