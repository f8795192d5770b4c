import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

export function RecordMatchButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Button label="Record a match" icon="stopwatch-outline" onPress={() => navigation.navigate('Recorder')} />
  );
}
