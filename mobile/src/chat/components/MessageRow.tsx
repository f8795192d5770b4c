import type { ChatMessage } from '@nearpost/domain';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { formatTime } from '@/lib/dateFormats';
import { useCurrentUser } from '@/session';

import { Bubble } from './Bubble';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'View profile, report or block' }];

type Props = { message: ChatMessage; isGroupStart: boolean; onOpenMenu(message: ChatMessage): void };

export const MessageRow = memo(function MessageRow({ message, isGroupStart, onOpenMenu }: Props): ReactNode {
  const { sender, body } = message;
  const user = useCurrentUser();
  const time = formatTime(message.sentAt);
  const rowClassName = clsx('flex-row', isGroupStart ? 'pt-3' : 'pt-1');

  if (sender.id === user.id) {
    return (
      <View
        accessible
        aria-label={`You, ${time}: ${body}`}
        className={clsx(rowClassName, 'justify-end pl-14')}
      >
        <Bubble variant="sent" body={body} caption={time} />
      </View>
    );
  }

  return (
    <View className={clsx(rowClassName, 'gap-2 pr-6')}>
      <View className="w-8">
        {isGroupStart && (
          <Pressable
            role="button"
            aria-label={`Options for ${sender.nickname}`}
            onPress={() => onOpenMenu(message)}
            className="-m-1.5 p-1.5 active:opacity-70"
          >
            <Avatar user={sender} size={32} />
          </Pressable>
        )}
      </View>
      <Pressable
        aria-label={`${sender.nickname}, ${time}: ${body}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onOpenMenu(message)}
        onLongPress={() => onOpenMenu(message)}
        className="shrink active:opacity-70"
      >
        <Bubble
          variant="received"
          senderName={isGroupStart ? sender.nickname : undefined}
          body={body}
          caption={time}
        />
      </Pressable>
    </View>
  );
});
