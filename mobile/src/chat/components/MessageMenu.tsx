import type { ChatMessage } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { BlockSheet, ReportSheet } from '@/moderation';

export type MessageMenuState = { message: ChatMessage; sheet: 'actions' | 'report' | 'block' };

type Props = { state: MessageMenuState; onChange(state: MessageMenuState | null): void };

export function MessageMenu({ state: { message, sheet }, onChange }: Props): ReactNode {
  const navigation = useNavigation();

  function closeMenu(): void {
    onChange(null);
  }

  if (sheet === 'report') {
    return <ReportSheet targetType="message" targetId={message.id} onClose={closeMenu} />;
  }
  if (sheet === 'block') return <BlockSheet player={message.sender} onClose={closeMenu} />;

  return (
    <MenuSheet
      title={message.sender.nickname}
      onClose={closeMenu}
      items={[
        {
          title: 'View profile',
          icon: 'person-outline',
          onPress: () => navigation.navigate('PlayerProfile', { userId: message.senderId }),
        },
        {
          title: 'Report message',
          icon: 'flag-outline',
          onPress: () => onChange({ message, sheet: 'report' }),
        },
        {
          title: 'Block player',
          icon: 'ban-outline',
          tone: 'danger',
          onPress: () => onChange({ message, sheet: 'block' }),
        },
      ]}
    />
  );
}
