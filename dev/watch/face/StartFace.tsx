import type { WatchMatch } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { SimulatedWatch } from '../simulatedWatch';
import { WatchButton } from './WatchButton';
import { WatchText } from './WatchText';

type Props = { watch: SimulatedWatch; match: WatchMatch | null; onClose(): void };

export function StartFace({ watch, match, onClose }: Props): ReactNode {
  const { context, hasPermissions } = useStore(watch.store);

  function startRecording(): void {
    watch.startRecording(match?.id ?? null);
    onClose();
  }

  return (
    <>
      <WatchText variant="caption" color="muted" numberOfLines={1}>
        {context.user ? `Recording as ${context.user.nickname}` : 'Not signed in'}
      </WatchText>
      <WatchText variant="cardTitle" numberOfLines={1}>
        {match?.stadiumName ?? 'Free recording'}
      </WatchText>
      <View className="flex-row gap-1.5">
        <WatchButton label="Start" icon="play" variant="accent" onPress={startRecording} />
        {!hasPermissions && (
          <WatchButton label="Allow" onPress={() => watch.setSwitches({ hasPermissions: true })} />
        )}
      </View>
      <WatchButton label="Tile" icon="chevron-back" onPress={onClose} />
    </>
  );
}
