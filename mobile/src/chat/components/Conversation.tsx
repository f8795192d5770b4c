import type { NewChatMessage } from '@nearpost/domain';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useRef } from 'react';
import { type FlatList, ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/api/useIsOnline';
import { EmptyState } from '@/components/ui/EmptyState';
import { getDeviceTimeZone } from '@/lib/dateFormats';
import type { StoredValue } from '@/session';

import { buildChatRows, type ChatRow } from '../chatRows';
import type { ChatHistory } from '../history';
import { useMarkRoomRead } from '../useMarkRoomRead';
import { useOlderMessages } from '../useOlderMessages';
import { useOutbox } from '../useOutbox';
import { type RoomStatus, useRoomSubscription } from '../useRoomSubscription';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

type Props = {
  matchId: string;
  history: ChatHistory;
  isSyncFailing: boolean;
  draft: StoredValue<string>;
  storedOutbox: StoredValue<NewChatMessage[]>;
};

function getStatusText(state: {
  isOnline: boolean;
  roomStatus: RoomStatus;
  isSyncFailing: boolean;
}): string | null {
  if (!state.isOnline) return 'You can write again when you’re back online.';
  if (state.roomStatus === 'disconnected') return 'Reconnecting…';
  return state.isSyncFailing ? 'Loading missed messages…' : null;
}

export function Conversation({ matchId, history, isSyncFailing, draft, storedOutbox }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<ChatRow>>(null);
  const isOnline = useIsOnline();
  const roomStatus = useRoomSubscription(matchId);
  const outbox = useOutbox(storedOutbox, history.messages);
  const olderMessages = useOlderMessages(matchId);
  useMarkRoomRead(matchId);
  const rows = buildChatRows(history.messages, outbox.messages, getDeviceTimeZone());

  function scrollToNewest(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function sendBody(body: string): void {
    scrollToNewest();
    outbox.submitMessage({ id: randomUUID(), matchId, body });
  }

  return (
    // The keyboard covers the composer's safe area padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
      {rows.length > 0 ? (
        <MessageList
          ref={listRef}
          rows={rows}
          outbox={outbox}
          olderMessages={olderMessages}
          onScrollToNewest={scrollToNewest}
        />
      ) : (
        <ScrollView className="flex-1">
          <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            message="Say hello, or sort out kit and where to meet."
          />
        </ScrollView>
      )}
      <Composer
        draft={draft}
        isDisabled={!isOnline || roomStatus !== 'joined'}
        statusText={getStatusText({ isOnline, roomStatus, isSyncFailing })}
        onSend={sendBody}
      />
    </KeyboardAvoidingView>
  );
}
