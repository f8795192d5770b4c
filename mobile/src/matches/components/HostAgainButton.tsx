import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

type Props = { matchId: string };

export function HostAgainButton({ matchId }: Props): ReactNode {
  const navigation = useNavigation();

  return (
    <Button
      label="Host again"
      icon="repeat-outline"
      variant="tinted"
      onPress={() => navigation.navigate('CreateMatch', { templateMatchId: matchId })}
    />
  );
}
