import type { TeamFields } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useCurrentUser, useStoredValue } from '@/session';

import { TeamForm } from '../components/TeamForm';

export function CreateTeamScreen({ route }: ScreenProps<'CreateTeam'>): ReactNode {
  const sport = route.params?.sport ?? 'soccer';
  const { homeRegion } = useCurrentUser();
  const draft = useStoredValue<TeamFields>(`draft:newTeam:${sport}`);
  const initialValues = { name: '', sport, region: homeRegion ?? '', isOpen: true };

  return (
    <Screen header={<DetailHeader title="Create team" />}>
      {draft.isLoaded && <TeamForm initialValues={initialValues} draft={draft} />}
    </Screen>
  );
}
