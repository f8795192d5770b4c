import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

type Props = { text: string };

/** The line above a bottom bar's button: a deadline, a status, or why the button is disabled. */
export function ActionHint({ text }: Props): ReactNode {
  return (
    <Text aria-live="polite" variant="caption" color="muted" className="text-center">
      {text}
    </Text>
  );
}
