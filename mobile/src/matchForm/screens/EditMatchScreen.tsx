import { getMatchTitle } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useMatch } from '@/matches';
import type { ScreenProps } from '@/navigation/routes';

import { EditMatchForm } from '../components/EditMatchForm';
import { useEditDraft } from '../hooks';

export function EditMatchScreen({ route }: ScreenProps<'EditMatch'>): ReactNode {
  const { matchId } = route.params;
  const matchQuery = useMatch(matchId);
  const draft = useEditDraft(matchId);

  return (
    <Screen
      header={
        <DetailHeader title="Edit match" subtitle={matchQuery.data && getMatchTitle(matchQuery.data)} />
      }
    >
      <QueryView query={matchQuery}>
        {(match) => draft.isLoaded && <EditMatchForm match={match} draft={draft} />}
      </QueryView>
    </Screen>
  );
}
