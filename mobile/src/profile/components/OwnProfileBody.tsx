import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useCurrentUser, useSession } from '@/session';

import { usePlayerProfile } from '../hooks';
import { AccountSection } from './AccountSection';
import { PrivacySection } from './PrivacySection';
import { TeamsSection } from './TeamsSection';
import { TotalsSection } from './TotalsSection';

/** The settings render without the profile query, so that they stay reachable when it fails. */
export function OwnProfileBody(): ReactNode {
  const navigation = useNavigation();
  const { queryClient } = useSession();
  const { data: profile, isLoadingError, refetch } = usePlayerProfile(useCurrentUser().id);

  return (
    <ScrollBody onRefresh={() => queryClient.invalidateQueries()}>
      {isLoadingError && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message="Couldn’t load your matches and teams."
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      <TotalsSection attendance={profile} />
      {profile && (
        <TeamsSection
          profile={profile}
          emptyRow={
            <Row
              icon="shield-outline"
              title="Find a team"
              subtitle="You’re not in one yet"
              onPress={() => navigation.navigate('FindTeam')}
            />
          }
        />
      )}
      <PrivacySection />
      <AccountSection />
      <View className="items-center pt-2">
        <Text variant="caption" color="muted">
          Nearpost {Constants.expoConfig?.version}
        </Text>
        <Text variant="caption" color="muted" className="text-center">
          Region data: GeoNames, CC BY 4.0
        </Text>
      </View>
    </ScrollBody>
  );
}
