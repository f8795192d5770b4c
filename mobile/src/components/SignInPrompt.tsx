import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TabParamList } from '@/navigation/routes';

import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import type { IconName } from './ui/Icon';
import { ScrollBody } from './ui/ScrollBody';

type Props = { returnTab: keyof TabParamList; icon: IconName; title: string; message: string };

/** The body of a tab for a guest. */
export function SignInPrompt({ returnTab, ...content }: Props): ReactNode {
  const navigation = useNavigation();

  return (
    <ScrollBody>
      <EmptyState {...content}>
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn', { returnTab })} />
      </EmptyState>
    </ScrollBody>
  );
}
