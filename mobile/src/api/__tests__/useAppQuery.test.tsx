import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  CommonActions,
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createQueryClient } from '../queryClient';
import { refreshQueries } from '../refreshQueries';
import { useAppQuery } from '../useAppQuery';
import { usePagedQuery } from '../usePagedQuery';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const navigation = createNavigationContainerRef();
const fetchValue = jest.fn<Promise<string>, []>();
let queryClient: QueryClient;

beforeEach(() => {
  fetchValue.mockReset().mockResolvedValue('old');
  queryClient = createQueryClient();
  // Only invalidation makes the query stale, however long a test takes.
  queryClient.setQueryDefaults(['value'], { staleTime: Infinity });
});

function Value() {
  return <Text>{useAppQuery({ queryKey: ['value'], queryFn: fetchValue }).data}</Text>;
}

function PagedValue() {
  const fetchPage = async () => ({ items: [await fetchValue()], nextCursor: null });
  return <Text>{usePagedQuery({ queryKey: ['value'], fetchPage }).data}</Text>;
}

function EmptyScreen() {
  return null;
}

/** Waits for the first response, after which `fetchValue` has no recorded calls and returns "new". */
async function renderAndChangeValue(children: ReactNode) {
  await renderAsync(<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>);
  await screen.findByText('old');
  fetchValue.mockReset().mockResolvedValue('new');
}

function navigateTo(routeName: string) {
  return act(async () => navigation.dispatch(CommonActions.navigate(routeName)));
}

function returnToValueTab() {
  return act(async () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'ValueTab' })));
}

function refreshAllQueries() {
  return act(async () => refreshQueries(queryClient));
}

/** Returns the function that resolves the next request with "old". */
function suspendNextFetch() {
  let resolveFetch: (value: string) => void;
  fetchValue.mockReturnValueOnce(new Promise((resolve) => (resolveFetch = resolve)));
  return () => resolveFetch('old');
}

describe.each([
  ['useAppQuery', Value],
  ['usePagedQuery', PagedValue],
])('%s', (_hookName, ValueScreen) => {
  function Tabs() {
    return (
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={() => null}>
        <Tab.Screen name="ValueTab" component={ValueScreen} />
        <Tab.Screen name="OtherTab" component={EmptyScreen} />
      </Tab.Navigator>
    );
  }

  const navigators = (
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Detail" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );

  it('refetches in the focused screen', async () => {
    await renderAndChangeValue(navigators);

    await refreshAllQueries();

    expect(await screen.findByText('new')).toBeOnTheScreen();
  });

  it('refetches above the NavigationContainer', async () => {
    await renderAndChangeValue(<ValueScreen />);

    await refreshAllQueries();

    expect(await screen.findByText('new')).toBeOnTheScreen();
  });

  it('restarts a first request that predates a refresh', async () => {
    const resolveOldFetch = suspendNextFetch();
    fetchValue.mockResolvedValue('new');
    await renderAsync(<QueryClientProvider client={queryClient}>{navigators}</QueryClientProvider>);

    await refreshAllQueries();
    resolveOldFetch();

    expect(await screen.findByText('new')).toBeOnTheScreen();
  });

  describe.each(['OtherTab', 'Detail'])('in a screen that %s hides', (routeName) => {
    beforeEach(() => renderAndChangeValue(navigators));

    it('does not refetch', async () => {
      await navigateTo(routeName);

      await refreshAllQueries();

      expect(fetchValue).not.toHaveBeenCalled();
    });

    it('refetches stale data once on return', async () => {
      await navigateTo(routeName);
      await refreshAllQueries();
      await refreshAllQueries();

      await returnToValueTab();

      await screen.findByText('new');
      expect(fetchValue).toHaveBeenCalledTimes(1);
    });

    it('does not refetch fresh data on return', async () => {
      await navigateTo(routeName);

      await returnToValueTab();

      expect(fetchValue).not.toHaveBeenCalled();
    });

    it('stays stale after a response that predates a refresh', async () => {
      const resolveOldFetch = suspendNextFetch();
      await refreshAllQueries();
      await navigateTo(routeName);
      await refreshAllQueries();
      resolveOldFetch();
      await waitFor(() => expect(queryClient.isFetching()).toBe(0));

      await returnToValueTab();

      expect(await screen.findByText('new')).toBeOnTheScreen();
    });
  });
});
