import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { refreshQueries } from '../refreshQueries';

it('restarts the retry of a failed query, although cancelling it restores the error status', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  const queryFn = jest
    .fn()
    .mockRejectedValueOnce(new Error('status 503'))
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockResolvedValue('match');
  const observer = new QueryObserver(queryClient, { queryKey: ['match'], queryFn });
  observer.subscribe(jest.fn());
  await waitFor(() => expect(observer.getCurrentResult().status).toBe('error'));
  void observer.refetch();

  refreshQueries(queryClient, { predicate: (query) => query.state.status === 'pending' });

  await waitFor(() => expect(observer.getCurrentResult().data).toBe('match'));
});
