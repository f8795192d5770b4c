import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';

import type { OutgoingMessage } from '../chatRows';
import { Bubble } from './Bubble';

const STATUS_LABELS = { sending: 'Sending…', failed: 'Not sent' };

type Props = { message: OutgoingMessage; onRetry(): void; onDelete(): void };

export function OutgoingRow({ message: { body, status }, onRetry, onDelete }: Props): ReactNode {
  return (
    <View className="pl-14 pt-3">
      <View accessible aria-label={`${STATUS_LABELS[status]}: ${body}`} className="flex-row justify-end">
        <Bubble variant={status} body={body} caption={STATUS_LABELS[status]} />
      </View>
      {status === 'failed' && (
        <View className="flex-row justify-end gap-4">
          <TextButton
            label="Delete"
            accessibilityLabel="Delete unsent message"
            color="muted"
            onPress={onDelete}
          />
          <TextButton label="Retry" accessibilityLabel="Retry sending" onPress={onRetry} />
        </View>
      )}
    </View>
  );
}
