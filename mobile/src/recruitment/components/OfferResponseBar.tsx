import type { Offer } from '@nearpost/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';

import { useUpdateOffer } from '../hooks';

type Props = { offer: Offer };

export function OfferResponseBar({ offer }: Props): ReactNode {
  const navigation = useNavigation();
  const mutation = useUpdateOffer(offer.id);
  const [isDeclining, setIsDeclining] = useState(false);

  function acceptOffer(): void {
    mutation.mutate('accepted', {
      onSuccess: () => navigation.dispatch(StackActions.popTo('TeamDetail', { teamId: offer.teamId })),
    });
  }

  return (
    <BottomBar>
      <Text variant="caption" color="muted" className="text-center">
        Accepting takes you off the free agent list.
      </Text>
      <View className="flex-row gap-2">
        <Button label="Decline" variant="secondary" onPress={() => setIsDeclining(true)} />
        <Button
          label="Accept offer"
          className="flex-1"
          isLoading={mutation.isPending && !isDeclining}
          onPress={acceptOffer}
        />
      </View>
      {isDeclining && (
        <ConfirmSheet
          title="Decline this offer?"
          message={`We’ll tell ${offer.team.name}. You can’t accept it afterwards.`}
          confirmLabel="Decline offer"
          isLoading={mutation.isPending}
          onConfirm={() => mutation.mutate('declined', { onSuccess: () => setIsDeclining(false) })}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </BottomBar>
  );
}
