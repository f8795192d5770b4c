import { getRecorderView, type RecorderEvents, SECOND_MS } from '@nearpost/domain';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { simulateMovement } from '../generator/movement';
import { createRandom } from '../generator/random';
import { simulateHeartRates } from '../generator/sensors';
import type { SimulatedWatch } from '../simulatedWatch';
import { BreakFace } from './BreakFace';
import { PlayingFace } from './PlayingFace';

/** For display only: the record's samples are generated when it ends. */
const LIVE_HEART_RATES = simulateHeartRates(createRandom(1), simulateMovement(createRandom(2), 600));

type Props = { watch: SimulatedWatch; events: RecorderEvents; nowMs: number };

export function RecordingFace({ watch, events, nowMs }: Props): ReactNode {
  const hasHeartRate = useStore(watch.store, (state) => state.hasPermissions && state.hasHeartRateSensor);
  const view = getRecorderView(events, nowMs);
  useEffect(() => watch.endRecordingIfExpired(nowMs), [watch, nowMs]);

  if (view.status === 'on_break') {
    return <BreakFace breakTimeMs={view.breakTimeMs} onAction={watch.applyAction} />;
  }

  const heartRate =
    LIVE_HEART_RATES[Math.floor(view.playTimeMs / SECOND_MS) % LIVE_HEART_RATES.length] ?? null;
  return <PlayingFace view={view} heartRate={hasHeartRate ? heartRate : null} onAction={watch.applyAction} />;
}
