import type { ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { BlankMatchLoader } from '../components/BlankMatchLoader';
import { HostAgainLoader } from '../components/HostAgainLoader';

export function CreateMatchScreen({ route }: ScreenProps<'CreateMatch'>): ReactNode {
  const { templateMatchId, date, homeTeamId } = route.params ?? {};
  return templateMatchId ? (
    <HostAgainLoader templateMatchId={templateMatchId} />
  ) : (
    <BlankMatchLoader date={date} homeTeamId={homeTeamId} />
  );
}
