import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';

import { useUpdateInvitation } from '../hooks';

type Props = { invitationId: string; size?: 'large' | 'small' };

export function InvitationButtons({ invitationId, size }: Props): ReactNode {
  const { mutate: setStatus, isPending, variables } = useUpdateInvitation(invitationId);
  const requestedStatus = isPending ? variables : null;

  return (
    <View className="flex-row gap-2">
      <Button
        label="Decline"
        accessibilityLabel="Decline invitation"
        variant="secondary"
        size={size}
        isLoading={requestedStatus === 'declined'}
        isDisabled={requestedStatus === 'accepted'}
        onPress={() => setStatus('declined')}
        className="flex-1"
      />
      <Button
        label="Accept"
        accessibilityLabel="Accept invitation"
        size={size}
        isLoading={requestedStatus === 'accepted'}
        isDisabled={requestedStatus === 'declined'}
        onPress={() => setStatus('accepted')}
        className="flex-1"
      />
    </View>
  );
}
