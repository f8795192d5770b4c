import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';

import type { LineupDraft } from '../hooks';

type Props = { draft: LineupDraft; isShared: boolean };

export function SaveBar({
  draft: { hasChanges, isSaving, saveLineup, discardChanges },
  isShared,
}: Props): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <BottomBar>
      <View className="flex-row items-center gap-2">
        {hasChanges && (
          <IconButton
            variant="inset"
            icon="arrow-undo-outline"
            label="Discard changes"
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )}
        <Button
          label={isShared && !hasChanges ? 'Shared with team' : 'Save and share'}
          isDisabled={!hasChanges}
          isLoading={isSaving}
          onPress={saveLineup}
          className="flex-1"
        />
      </View>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard your changes?"
          message="The changes you haven’t shared with the team will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => {
            discardChanges();
            setIsConfirmingDiscard(false);
          }}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </BottomBar>
  );
}
