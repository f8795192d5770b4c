import type { ReactNode } from 'react';

import { useTeam } from '@/teams';

import { buildBlankValues } from '../formValues';
import { useCreateDraft } from '../hooks';
import { CreateMatchForm } from './CreateMatchForm';
import { FormFallback } from './FormFallback';

const TITLE = 'Create match';

type Props = { date: string | undefined; homeTeamId: string | undefined };

export function BlankMatchLoader({ date, homeTeamId }: Props): ReactNode {
  const draft = useCreateDraft(homeTeamId);
  const teamQuery = useTeam(homeTeamId);
  const team = teamQuery.data;

  if (!draft.isLoaded || (homeTeamId && !team)) return <FormFallback title={TITLE} query={teamQuery} />;
  return (
    <CreateMatchForm
      title={TITLE}
      draft={draft}
      buildInitialValues={() =>
        buildBlankValues({ date, type: team && 'team', sport: team?.sport }, new Date())
      }
    />
  );
}
