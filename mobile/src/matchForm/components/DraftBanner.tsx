import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

type Props = { onDiscard(): void };

export function DraftBanner({ onDiscard }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Banner
        icon="document-text-outline"
        tone="primary"
        message="Continuing your draft."
        action={{ label: 'Discard', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Discard this draft?"
          message="What you entered here will be lost."
          confirmLabel="Discard draft"
          cancelLabel="Keep editing"
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
