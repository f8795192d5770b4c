import { SECOND_MS } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useNow } from '@/lib/useNow';
import { ThemeScope } from '@/theme/ThemeScope';

import type { SimulatedWatch } from '../simulatedWatch';
import { RecordingFace } from './RecordingFace';
import { StartFace } from './StartFace';
import { TileFace } from './TileFace';

type Props = { watch: SimulatedWatch };

/** The round display: the tile, the start screen that it opens, or the recording in progress. */
export function WatchFace({ watch }: Props): ReactNode {
  const now = useNow(SECOND_MS);
  const recording = useStore(watch.store, (state) => state.recording);
  const isSignedIn = useStore(watch.store, (state) => state.context.user !== null);
  const tile = useStore(
    watch.store,
    useShallow(() => watch.getTile(now.getTime())),
  );
  const [isStartOpen, setIsStartOpen] = useState(false);

  function renderContent(): ReactNode {
    if (recording) return <RecordingFace watch={watch} events={recording.events} nowMs={now.getTime()} />;
    if (isStartOpen) {
      return <StartFace watch={watch} match={tile.recordableMatch} onClose={() => setIsStartOpen(false)} />;
    }
    return <TileFace tile={tile} isSignedIn={isSignedIn} now={now} onOpen={() => setIsStartOpen(true)} />;
  }

  return (
    <ThemeScope isAlwaysDark className="items-center">
      <View
        role="group"
        aria-label="Watch face"
        className="h-64 w-64 items-center justify-center gap-1.5 rounded-full border-8 border-chrome-inset bg-background px-4"
      >
        {renderContent()}
      </View>
    </ThemeScope>
  );
}
