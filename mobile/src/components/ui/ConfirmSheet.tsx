import type { ReactNode } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  title: string;
  /** Says what the action changes or what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  isLoading?: boolean;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  variant = 'danger',
  isLoading,
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted" className="pb-1">
        {message}
      </Text>
      {children}
      <Button label={confirmLabel} variant={variant} isLoading={isLoading} onPress={onConfirm} />
      {/* A request that has been sent cannot be cancelled. */}
      <Button label={cancelLabel} variant="secondary" isDisabled={isLoading} onPress={onClose} />
    </Sheet>
  );
}
