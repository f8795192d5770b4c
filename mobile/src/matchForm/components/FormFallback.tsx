import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

type Props = { title: string; query: UseQueryResult };

/** The screen until `query`, which prefills the form, has data. */
export function FormFallback({ title, query }: Props): ReactNode {
  return (
    <Screen header={<DetailHeader title={title} />}>
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}
