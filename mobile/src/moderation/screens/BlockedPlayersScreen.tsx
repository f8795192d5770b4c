import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { formatDate } from '@/lib/dateFormats';
import type { ScreenProps } from '@/navigation/routes';

import { UnblockButton } from '../components/UnblockButton';
import { useBlockedPlayers } from '../hooks';

export function BlockedPlayersScreen({ navigation }: ScreenProps<'BlockedPlayers'>): ReactNode {
  const query = useBlockedPlayers();

  return (
    <Screen header={<DetailHeader title="Blocked players" />}>
      <PagedList
        query={query}
        items={query.data}
        renderItem={(player) => (
          <RowGroup>
            <Row
              leading={<Avatar user={player} />}
              title={player.nickname}
              subtitle={`Since ${formatDate(player.blockedAt, 'withYear')}`}
              // The list recycles rows; the key keeps a pending request with its player.
              action={<UnblockButton key={player.id} player={player} />}
              onPress={() => navigation.navigate('PlayerProfile', { userId: player.id })}
            />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title="You haven’t blocked anyone"
            message="To stop someone’s messages, offers and applications, open their profile and choose Block."
          />
        }
      />
    </Screen>
  );
}
