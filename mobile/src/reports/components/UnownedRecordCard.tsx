import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { type StoredRecord, useAddRecordToAccount } from '@/records';
import { useSession } from '@/session';

type Props = { record: StoredRecord };

export function UnownedRecordCard({ record }: Props): ReactNode {
  const navigation = useNavigation();
  const { user } = useSession();
  const addToAccount = useAddRecordToAccount();

  return (
    <Card className="gap-1">
      <Text role="heading" variant="cardTitle">
        Is this your match?
      </Text>
      <Text color="muted" className="pb-2">
        It isn’t in an account, so it stays on this phone, where anyone can read it.
      </Text>
      {user ? (
        <Button
          label="Add to my account"
          size="small"
          isLoading={addToAccount.isPending}
          onPress={() => addToAccount.mutate(record)}
        />
      ) : (
        <Button
          label="Sign in to add it"
          size="small"
          onPress={() => navigation.navigate('SignIn', { returnTab: 'Activity' })}
        />
      )}
    </Card>
  );
}
