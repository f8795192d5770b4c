import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { SignInPrompt } from '@/components/SignInPrompt';
import { HeaderTabs } from '@/components/ui/HeaderTabs';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import type { TabParamList } from '@/navigation/routes';
import { NotificationBell } from '@/notifications';
import { ReportList } from '@/reports';
import { useSession } from '@/session';

import { MatchActivityList } from '../components/MatchActivityList';

const SECTION_OPTIONS = [
  { value: 'matches', label: 'Matches' },
  { value: 'reports', label: 'Reports' },
] as const;

export function ActivityScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Activity'>): ReactNode {
  const { user } = useSession();
  const section = route.params?.section ?? 'matches';

  function renderBody(): ReactNode {
    if (section === 'reports') return <ReportList />;
    if (user) return <MatchActivityList />;
    return (
      <SignInPrompt
        returnTab="Activity"
        icon="calendar-outline"
        title="Keep track of your matches"
        message="Sign in to see your applications, approvals and the matches you host."
      />
    );
  }

  return (
    <Screen
      header={
        <TabHeader title="My Activity" action={<NotificationBell />}>
          <HeaderTabs
            label="Activity"
            options={SECTION_OPTIONS}
            value={section}
            onChange={(nextSection) => navigation.setParams({ section: nextSection })}
          />
        </TabHeader>
      }
    >
      {renderBody()}
    </Screen>
  );
}
