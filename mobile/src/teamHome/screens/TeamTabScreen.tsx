import type { ReactNode } from 'react';

import { SignInPrompt } from '@/components/SignInPrompt';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { NotificationBell } from '@/notifications';
import { useSession } from '@/session';

import { MyTeams } from '../components/MyTeams';

export function TeamTabScreen(): ReactNode {
  const { user } = useSession();
  if (user) return <MyTeams />;

  return (
    <Screen header={<TabHeader title="Team" action={<NotificationBell />} />}>
      <SignInPrompt
        returnTab="Team"
        icon="shield-outline"
        title="Play with a team"
        message="Sign in to join a team near you, or to start your own."
      />
    </Screen>
  );
}
