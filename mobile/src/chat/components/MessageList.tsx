import type { ChatMessage } from '@nearpost/domain';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { FlatList, Platform, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { TextButton } from '@/components/ui/TextButton';
import { playImpactHaptic } from '@/lib/haptics';
import { GAP, GUTTER } from '@/theme/measures';

import type { ChatRow } from '../chatRows';
import type { OlderMessages } from '../useOlderMessages';
import type { Outbox } from '../useOutbox';
import { DaySeparator } from './DaySeparator';
import { MessageMenu, type MessageMenuState } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { OutgoingRow } from './OutgoingRow';

/**
 * `maintainVisibleContentPosition` holds the first visible row in place. At the newest end that is this
 * row, so new messages appear at once; further back it is a message, so the text being read stays still.
 * `autoscrollToTopThreshold` is no substitute: the next message cancels its animation.
 */
const SPACER_ROW: ChatRow = { type: 'spacer', key: 'spacer' };
const SPACER_HEIGHT = 16;

type Props = {
  ref: Ref<FlatList<ChatRow>>;
  rows: ChatRow[];
  outbox: Outbox;
  olderMessages: OlderMessages;
  onScrollToNewest(): void;
};

/** Inverted, so that the newest message stays above the composer when the keyboard resizes the list. */
export function MessageList({ ref, rows, outbox, olderMessages, onScrollToNewest }: Props): ReactNode {
  const [menuState, setMenuState] = useState<MessageMenuState | null>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);

  function openMenu(message: ChatMessage): void {
    playImpactHaptic();
    setMenuState({ message, sheet: 'actions' });
  }

  function renderRow({ item: row }: { item: ChatRow }): ReactElement {
    if (row.type === 'spacer') return <View style={{ height: SPACER_HEIGHT }} />;
    if (row.type === 'day') return <DaySeparator localDate={row.localDate} />;
    if (row.type === 'message') {
      return <MessageRow message={row.message} isGroupStart={row.isGroupStart} onOpenMenu={openMenu} />;
    }
    return (
      <OutgoingRow
        message={row.message}
        onRetry={() => outbox.submitMessage(row.message)}
        onDelete={() => outbox.discardMessage(row.message.id)}
      />
    );
  }

  return (
    <View className="flex-1">
      <FlatList
        ref={ref}
        inverted
        aria-label="Conversation"
        data={[SPACER_ROW, ...rows]}
        renderItem={renderRow}
        initialNumToRender={20}
        ListFooterComponent={
          <View>
            {olderMessages.status === 'loading' && <Spinner className="pt-4" />}
            {olderMessages.status === 'failed' && (
              <TextButton label="Couldn’t load earlier messages. Retry" onPress={olderMessages.loadPage} />
            )}
          </View>
        }
        // The footer's height changes after a failure, which would otherwise retry in a loop.
        onEndReached={olderMessages.status === 'idle' ? olderMessages.loadPage : undefined}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsScrolledBack(nativeEvent.contentOffset.y >= SPACER_HEIGHT)}
        maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GAP }}
      />
      {isScrolledBack && (
        <IconButton
          variant="inset"
          icon="chevron-down"
          label="Go to the latest message"
          className="absolute bottom-3 right-gutter border border-outline"
          onPress={onScrollToNewest}
        />
      )}
      {menuState && <MessageMenu state={menuState} onChange={setMenuState} />}
    </View>
  );
}
