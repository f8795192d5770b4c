import type { ReactNode } from 'react';

import { hasErrorStatus } from '@/api/errors';
import { Avatar } from '@/components/ui/Avatar';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { ScreenProps } from '@/navigation/routes';
import { useCurrentUser } from '@/session';

import { AttendanceSection } from '../components/AttendanceSection';
import { HERO_AVATAR_SIZE, ProfileHero } from '../components/ProfileHero';
import { SafetySection } from '../components/SafetySection';
import { TeamsSection } from '../components/TeamsSection';
import { usePlayerProfile } from '../hooks';

export function PlayerProfileScreen({ route }: ScreenProps<'PlayerProfile'>): ReactNode {
  const user = useCurrentUser();
  const query = usePlayerProfile(route.params.userId);
  const player = hasErrorStatus(query.error, 404) ? undefined : query.data;

  const header = player ? (
    <DetailHeader isHero title="Player">
      <ProfileHero player={player} avatar={<Avatar user={player} size={HERO_AVATAR_SIZE} />} />
    </DetailHeader>
  ) : (
    <DetailHeader title="Player" />
  );

  return (
    <Screen header={header}>
      <QueryView query={query}>
        {(profile) => (
          <ScrollBody onRefresh={query.refetch}>
            <AttendanceSection profile={profile} />
            <TeamsSection
              profile={profile}
              emptyRow={<Row icon="shield-outline" tone="neutral" title="Not in a team" />}
            />
            {profile.id !== user.id && <SafetySection profile={profile} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
