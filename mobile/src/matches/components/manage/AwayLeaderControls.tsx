import type { Application } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

import { WithdrawSheet } from '../WithdrawSheet';

type Props = { teamApplication: Application };

export function AwayLeaderControls({ teamApplication }: Props): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Section title="Match">
      <RowGroup>
        <Row
          icon="exit-outline"
          tone="danger"
          title="Withdraw your team"
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <WithdrawSheet application={teamApplication} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
