import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { STEPS } from '../steps';

type Props = { stepIndex: number };

export function StepProgress({ stepIndex }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${STEPS.length}: ${STEPS[stepIndex]?.label}`}
      aria-live="polite"
      className="flex-row gap-1.5"
    >
      {STEPS.map(({ label }, index) => (
        <View key={label} className="shrink grow gap-1.5">
          <View className={clsx('h-1 rounded-full', index <= stepIndex ? 'bg-accent' : 'bg-chrome-inset')} />
          <Text variant="micro" color={index === stepIndex ? 'accent' : 'chrome-muted'} numberOfLines={1}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
