import type { Offer } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

import { useUpdateOffer } from '../hooks';

type Props = { offer: Offer };

export function OfferWithdrawalBar({ offer }: Props): ReactNode {
  const mutation = useUpdateOffer(offer.id);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <BottomBar>
      <Button label="Withdraw offer" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Withdraw this offer?"
          message={`It expires now, and we’ll tell ${offer.user.nickname}.`}
          confirmLabel="Withdraw"
          isLoading={mutation.isPending}
          onConfirm={() => mutation.mutate('expired', { onSuccess: () => setIsConfirming(false) })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </BottomBar>
  );
}
