import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useCurrentUser, useSession } from '@/session';

export function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const { manager } = useSession();
  const user = useCurrentUser();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);

  return (
    <Section title="Account">
      <RowGroup>
        <Row icon="mail-outline" title="Signed in as" subtitle={user.email} />
        {user.hasPassword && (
          <Row
            icon="key-outline"
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <Row icon="log-out-outline" title="Sign out" onPress={() => setIsSignOutSheetOpen(true)} />
      </RowGroup>
      <Button
        label="Delete account"
        variant="danger"
        icon="trash-outline"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      {isSignOutSheetOpen && (
        <ConfirmSheet
          title="Sign out?"
          message="Your reports and drafts stay on this phone, hidden until you sign in again."
          confirmLabel="Sign out"
          variant="primary"
          onConfirm={() => void manager.signOut()}
          onClose={() => setIsSignOutSheetOpen(false)}
        />
      )}
    </Section>
  );
}
