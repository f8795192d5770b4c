import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { FreeAgentSwitch } from '@/recruitment';
import { useCurrentUser, useUpdateUser } from '@/session';

export function PrivacySection(): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const userUpdate = useUpdateUser();
  const pendingUpdate = userUpdate.isPending ? userUpdate.variables : null;

  return (
    <Section title="Privacy">
      <RowGroup>
        <FreeAgentSwitch
          value={pendingUpdate?.isFreeAgent ?? user.isFreeAgent}
          isDisabled={userUpdate.isPending}
          onChange={(isFreeAgent) => userUpdate.mutate({ isFreeAgent })}
        />
        <Row
          icon="sync-outline"
          title="Report sync"
          subtitle="Choose what leaves your phone"
          onPress={() => navigation.navigate('ReportSync')}
        />
        <Row
          icon="ban-outline"
          title="Blocked players"
          onPress={() => navigation.navigate('BlockedPlayers')}
        />
      </RowGroup>
    </Section>
  );
}
