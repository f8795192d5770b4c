import type { ActivityItem } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { TextButton } from '@/components/ui/TextButton';
import { ApplicantDecisionList } from '@/matches';

type Props = { item: ActivityItem };

export function PendingApplicants({ item: { match, pendingApplications, pendingCount } }: Props): ReactNode {
  const navigation = useNavigation();

  return (
    <View className="-mb-2.5">
      <Divider className="mt-3" />
      <ApplicantDecisionList applications={pendingApplications} sport={match.sport} />
      {pendingCount > pendingApplications.length && (
        <TextButton
          label={`See all ${pendingCount} applicants`}
          onPress={() => navigation.navigate('ManageMatch', { matchId: match.id })}
        />
      )}
    </View>
  );
}
