import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useNow } from '@/lib/useNow';
import type { ScreenProps } from '@/navigation/routes';

import { NotificationRow } from '../components/NotificationRow';
import { useMarkAllRead, useNotifications, useOpenNotification, useUnreadCount } from '../hooks';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification();
  const now = useNow();

  const listHeader = (
    <Section
      title={unreadCount > 0 ? `${unreadCount} unread` : 'All caught up'}
      className="-mb-2 -mt-4"
      action={
        <TextButton
          label="Mark all read"
          isDisabled={unreadCount === 0 || markAllRead.isPending}
          onPress={markAllRead.mutate}
        />
      }
    />
  );

  return (
    <Screen header={<DetailHeader title="Notifications" />}>
      <PagedList
        query={query}
        items={query.data}
        header={query.data?.length ? listHeader : undefined}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            now={now}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            message="Approvals, offers and match changes will show up here."
          >
            <Button label="Find a match" onPress={() => navigation.popTo('Tabs', { screen: 'Matches' })} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
