import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage, hasErrorStatus } from '@/api/errors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

type Props = { query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & { refetch(): unknown } };

/** The loading, offline and error states of a query that has no data to show. */
export function QueryFallback({ query: { error, isPaused, isFetching, refetch } }: Props): ReactNode {
  if (hasErrorStatus(error, 404)) {
    return (
      <EmptyState
        icon="flag-outline"
        tone="neutral"
        title="No longer available"
        message="It has been removed, or the link is out of date."
      />
    );
  }
  if (hasErrorStatus(error, 403)) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title="You can’t open this"
        message={getErrorMessage(error)}
      />
    );
  }
  if (isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="Nothing saved yet"
        message="It will load when you’re back online."
      />
    );
  }
  if (!error) return <Skeleton />;

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Couldn’t load this"
      message={getErrorMessage(error)}
    >
      <Button label="Retry" variant="secondary" isLoading={isFetching} onPress={refetch} />
    </EmptyState>
  );
}
