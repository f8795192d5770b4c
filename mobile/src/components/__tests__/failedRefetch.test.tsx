import { QueryClient, QueryObserver, type UseQueryResult } from '@tanstack/react-query';
import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ApiError } from '@/api/errors';

import { PagedList } from '../ui/PagedList';
import { QueryView } from '../ui/QueryView';

const STADIUMS = [{ id: 'stadium', name: 'Lea Meadow' }];

type Props = { query: UseQueryResult<typeof STADIUMS> };

function StadiumDetail({ query }: Props) {
  return <QueryView query={query}>{([stadium]) => <Text>{stadium.name}</Text>}</QueryView>;
}

function StadiumList({ query }: Props) {
  return (
    <PagedList
      query={query}
      items={query.data}
      renderItem={(stadium) => <Text>{stadium.name}</Text>}
      emptyState={<Text>No stadiums</Text>}
    />
  );
}

/** Returns the result of a cached query whose refetch has failed with `status`. */
function failRefetch(status: number) {
  const observer = new QueryObserver(new QueryClient(), {
    queryKey: ['stadiums'],
    queryFn: () => Promise.reject(new ApiError('error', 'The request failed.', status)),
    initialData: STADIUMS,
    retry: false,
    gcTime: Infinity,
  });
  return observer.refetch();
}

describe.each([
  ['QueryView', StadiumDetail],
  ['PagedList', StadiumList],
])('%s', (_componentName, Content) => {
  it('keeps cached content after a failed refetch', async () => {
    await renderAsync(<Content query={await failRefetch(503)} />);

    expect(await screen.findByText('Lea Meadow')).toBeOnTheScreen();
  });

  it.each([
    [403, 'You can’t open this'],
    [404, 'No longer available'],
  ])('replaces cached content after a %i', async (status, expectedTitle) => {
    await renderAsync(<Content query={await failRefetch(status)} />);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});
