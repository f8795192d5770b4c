import type { PlayerProfile } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { BlockSheet, ReportSheet, UnblockButton } from '@/moderation';

type Props = { profile: PlayerProfile };

export function SafetySection({ profile }: Props): ReactNode {
  const [openSheet, setOpenSheet] = useState<'block' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section title="Safety">
      <RowGroup>
        <Row
          icon="flag-outline"
          title="Report player"
          subtitle="Tell our moderators about this player"
          onPress={() => setOpenSheet('report')}
        />
        {profile.isBlocked ? (
          <Row icon="ban-outline" tone="danger" title="Blocked" action={<UnblockButton player={profile} />} />
        ) : (
          <Row
            icon="ban-outline"
            tone="danger"
            title="Block player"
            subtitle="Stop their messages, offers and applications"
            onPress={() => setOpenSheet('block')}
          />
        )}
      </RowGroup>
      {openSheet === 'block' && <BlockSheet player={profile} onClose={closeSheet} />}
      {openSheet === 'report' && (
        <ReportSheet targetType="player" targetId={profile.id} onClose={closeSheet} />
      )}
    </Section>
  );
}
