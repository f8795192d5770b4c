import type { Notification, NotificationKind } from '@nearpost/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { formatRelativeTime } from '../relativeTime';

const ICONS: Record<NotificationKind, IconName> = {
  match_request: 'person-add-outline',
  approval: 'checkmark-circle-outline',
  offer: 'mail-outline',
  team_application: 'shield-outline',
  chat: 'chatbubbles-outline',
  rejection: 'close-circle-outline',
  cancellation: 'ban-outline',
  match_update: 'calendar-outline',
  withdrawal: 'exit-outline',
  slot_available: 'flash-outline',
  match_invitation: 'football-outline',
  offer_response: 'mail-open-outline',
  formation_update: 'grid-outline',
  match_result: 'trophy-outline',
  team_update: 'people-outline',
};

type Props = { notification: Notification; now: Date; onPress(): void };

export function NotificationRow({ notification, now, onPress }: Props): ReactNode {
  const { kind, title, body, read, createdAt } = notification;
  const relativeTime = formatRelativeTime(createdAt, now);

  return (
    <Pressable
      role="button"
      aria-label={[!read && 'Unread', title, body, relativeTime].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className={clsx(
        'flex-row gap-3 rounded-row border p-3.5 active:opacity-70',
        read ? 'border-border bg-surface' : 'border-accent bg-accent-tint',
      )}
    >
      <View
        className={clsx('h-10 w-10 items-center justify-center rounded-xl', read ? 'bg-inset' : 'bg-accent')}
      >
        <Icon name={ICONS[kind]} color={read ? 'muted' : 'on-accent'} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text weight={read ? 'semibold' : 'bold'}>{title}</Text>
        <Text variant="label" weight="regular" color={read ? 'muted' : 'text'} numberOfLines={4}>
          {body}
        </Text>
        <Text variant="caption" color="muted" className="pt-0.5">
          {relativeTime}
        </Text>
      </View>
      {!read && <View className="mt-1.5 h-2 w-2 rounded-full bg-accent-text" />}
    </Pressable>
  );
}
