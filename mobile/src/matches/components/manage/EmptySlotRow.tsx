import { getSlotLabel, type Slot, type Sport } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';

import { useRemoveSlot } from '../../hooks';

type Props = { slot: Slot; sport: Sport };

export function EmptySlotRow({ slot, sport }: Props): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate: removeSlot, isPending } = useRemoveSlot(slot.matchId);
  const label = getSlotLabel(slot, sport);
  const removalLabel = `Remove the ${label.toLowerCase()} slot`;
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Row
        icon="shirt-outline"
        tone="neutral"
        title={label}
        subtitle="Open"
        action={
          <TextButton
            label="Remove"
            accessibilityLabel={removalLabel}
            color="danger"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={`${removalLabel}?`}
          message="Players who applied for it are rejected, unless another slot like it is open."
          confirmLabel="Remove slot"
          isLoading={isPending}
          onConfirm={() => removeSlot(slot.id, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
