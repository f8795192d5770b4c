import type { RecruitPost } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

import { useCloseRecruitPost } from '../hooks';

type Props = { post: RecruitPost; onClosed(): void };

export function ClosePostButton({ post, onClosed }: Props): ReactNode {
  const mutation = useCloseRecruitPost();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label="Close this post"
        variant="danger"
        size="small"
        className="mt-2"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Close this post?"
          message="It’s deleted from your team’s page and from Find a team. Players who have applied stay in Applicants."
          confirmLabel="Close post"
          isLoading={mutation.isPending}
          onConfirm={() => mutation.mutate(post, { onSuccess: onClosed })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
