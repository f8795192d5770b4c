import type { RecorderAction, RecorderView } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';

import { CounterButton } from './CounterButton';

type Props = { view: RecorderView; onAction(action: RecorderAction): void; onRequestEnd(): void };

/** Shows only the actions that are valid in the current state. */
export function RecorderControls({ view, onAction, onRequestEnd }: Props): ReactNode {
  const { status, validActions, goalCount, assistCount } = view;
  const isOnBreak = status === 'on_break';
  const nextSegmentButton = validActions.includes('next_segment') && (
    <Button
      label="Next segment"
      variant={isOnBreak ? 'accent' : 'secondary'}
      size={isOnBreak ? 'large' : 'small'}
      className="shrink grow"
      onPress={() => onAction('next_segment')}
    />
  );

  return (
    <>
      {validActions.includes('goal') && (
        <View className="flex-row gap-2">
          <CounterButton type="goal" count={goalCount} onPress={() => onAction('goal')} />
          <CounterButton type="assist" count={assistCount} onPress={() => onAction('assist')} />
        </View>
      )}
      {isOnBreak && nextSegmentButton}
      <View className="min-h-14 flex-row gap-2">
        {/* Not in the center, where a double tap on Kick off would press it: it cannot be undone. */}
        {!isOnBreak && nextSegmentButton}
        {validActions.includes('break') && (
          <Button
            label="Break"
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => onAction('break')}
          />
        )}
        {validActions.includes('resume') && (
          <Button
            label="Resume"
            icon="play"
            variant="secondary"
            size="small"
            className="grow-[3]"
            onPress={() => onAction('resume')}
          />
        )}
        <Button label="End" variant="danger" size="small" className="grow" onPress={onRequestEnd} />
      </View>
    </>
  );
}
