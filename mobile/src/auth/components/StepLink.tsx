import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

type Props = { question: string; label: string; isDisabled?: boolean; onPress(): void };

export function StepLink({ question, ...buttonProps }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1">
      <Text color="muted">{question}</Text>
      <TextButton color="primary" {...buttonProps} />
    </View>
  );
}
