import type { NewChatMessage } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useStoredValue } from '@/session';

import { ChatHeader } from '../components/ChatHeader';
import { ClosedRoom } from '../components/ClosedRoom';
import { Conversation } from '../components/Conversation';
import type { ChatHistory } from '../history';
import { useChatHistory } from '../useChatHistory';

export function ChatRoomScreen({ navigation, route }: ScreenProps<'ChatRoom'>): ReactNode {
  const { matchId } = route.params;
  const historyQuery = useChatHistory(matchId);
  const draft = useStoredValue<string>(`chatDraft:${matchId}`);
  const storedOutbox = useStoredValue<NewChatMessage[]>(`chatOutbox:${matchId}`);

  function viewMatch(): void {
    navigation.navigate('MatchDetail', { matchId }, { pop: true });
  }

  function renderRoom(history: ChatHistory): ReactNode {
    if (history.refusal) return <ClosedRoom refusal={history.refusal} onViewMatch={viewMatch} />;
    if (!draft.isLoaded || !storedOutbox.isLoaded) return null;
    return (
      <Conversation
        // A deep link to another room reuses this screen.
        key={matchId}
        matchId={matchId}
        history={history}
        isSyncFailing={historyQuery.failureCount > 0}
        draft={draft}
        storedOutbox={storedOutbox}
      />
    );
  }

  return (
    <Screen header={<ChatHeader matchId={matchId} onViewMatch={viewMatch} />}>
      <QueryView query={historyQuery}>{renderRoom}</QueryView>
    </Screen>
  );
}
