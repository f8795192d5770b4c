import { type ReactNode, useState } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { ConfirmDeletionSheet } from '../components/ConfirmDeletionSheet';
import { DeletionConsequences } from '../components/DeletionConsequences';

export function DeleteAccountScreen(): ReactNode {
  const [shouldKeepRecords, setShouldKeepRecords] = useState(true);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen header={<DetailHeader title="Delete account" />}>
      <ScrollBody>
        <Section title="On this phone">
          <RowGroup>
            <SwitchRow
              icon="phone-portrait-outline"
              title="Keep my reports"
              subtitle={
                shouldKeepRecords
                  ? 'They stay here, and anyone using this phone can open them'
                  : 'They’re erased from this phone. Any on your watch stay there.'
              }
              value={shouldKeepRecords}
              onChange={setShouldKeepRecords}
            />
          </RowGroup>
        </Section>
        <DeletionConsequences />
      </ScrollBody>
      <BottomBar>
        <Button
          label="Delete my account"
          variant="danger"
          icon="trash-outline"
          onPress={() => setIsSheetOpen(true)}
        />
      </BottomBar>
      {isSheetOpen && (
        <ConfirmDeletionSheet shouldKeepRecords={shouldKeepRecords} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
