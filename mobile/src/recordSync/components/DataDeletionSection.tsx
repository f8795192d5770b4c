import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/numberFormats';
import { showSuccessToast } from '@/lib/toasts';
import type { StoredRecord } from '@/records';

import { useDeleteServerCopies, useHealthConsent } from '../hooks';

type Props = { records: StoredRecord[] };

export function DataDeletionSection({ records }: Props): ReactNode {
  const navigation = useNavigation();
  const { hasConsent } = useHealthConsent();
  const deleteCopies = useDeleteServerCopies();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const serverCopyCount = records.filter(({ healthIncluded }) => healthIncluded).length;

  function handleDeletionSuccess(): void {
    setIsSheetOpen(false);
    showSuccessToast('Server copies deleted');
  }

  return (
    <Section title="Your data">
      {serverCopyCount > 0 && (
        <Text color="muted">
          The server has heart rate and GPS for {formatCount(serverCopyCount, 'record')}.
        </Text>
      )}
      <Button variant="secondary" label="Delete server copies" onPress={() => setIsSheetOpen(true)} />
      <Button
        variant="danger"
        label="Request account deletion"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title="Delete server copies?"
          message="This erases all your heart rate and GPS from the server, so they won’t come back on a new phone. Anything this phone lacks is downloaded first. Goals, assists and breaks stay in your account."
          confirmLabel="Delete from server"
          isLoading={deleteCopies.isPending}
          onConfirm={() => deleteCopies.mutate(undefined, { onSuccess: handleDeletionSuccess })}
          onClose={() => setIsSheetOpen(false)}
        >
          {hasConsent && <Banner icon="cloud-upload-outline" message="Upload is still on for new records." />}
        </ConfirmSheet>
      )}
    </Section>
  );
}
