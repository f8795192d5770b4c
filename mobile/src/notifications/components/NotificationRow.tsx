import type { Notification, NotificationKind } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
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
    <Card
      variant="row"
      accessibilityLabel={[!read && 'Unread', title, body, relativeTime].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <View className="flex-row gap-3 py-1">
        <IconTile icon={ICONS[kind]} tone={read ? 'neutral' : 'accent'} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row gap-2">
            <Text weight={read ? 'regular' : 'bold'} className="flex-1">
              {title}
            </Text>
            {!read && <View className="mt-1.5 h-2 w-2 rounded-full bg-accent-text" />}
          </View>
          <Text variant="label" weight="regular" color={read ? 'muted' : 'text'} numberOfLines={4}>
            {body}
          </Text>
          <Text variant="caption" color="muted" className="pt-0.5">
            {relativeTime}
          </Text>
        </View>
      </View>
    </Card>
  );
}
