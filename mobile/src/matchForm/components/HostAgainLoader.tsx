import type { ReactNode } from 'react';

import { useMatch } from '@/matches';

import { buildHostAgainValues } from '../formValues';
import { useCreateDraft } from '../hooks';
import { CreateMatchForm } from './CreateMatchForm';
import { FormFallback } from './FormFallback';

const TITLE = 'Host again';

type Props = { templateMatchId: string };

export function HostAgainLoader({ templateMatchId }: Props): ReactNode {
  const draft = useCreateDraft(templateMatchId);
  const matchQuery = useMatch(templateMatchId);
  const match = matchQuery.data;

  if (!draft.isLoaded || !match) return <FormFallback title={TITLE} query={matchQuery} />;
  return (
    <CreateMatchForm
      title={TITLE}
      draft={draft}
      buildInitialValues={() => buildHostAgainValues(match, new Date())}
    />
  );
}
