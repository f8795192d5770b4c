import { isMatchParticipant, type MatchDetail, REJECTION_REASON_LABELS } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';

type Props = { match: MatchDetail };

/** Explains a cancellation to a participant, a no-show, or a rejection. */
export function StatusBanner({ match }: Props): ReactNode {
  const { myApplication, viewer } = match;
  const isParticipant = isMatchParticipant(match, viewer.userId);

  if (isParticipant && match.status === 'cancelled') {
    return <Banner icon="close-circle-outline" tone="danger" message="This match was cancelled." />;
  }
  if (myApplication?.status === 'no_show') {
    const message = `The host marked ${myApplication.kind === 'team' ? 'your team' : 'you'} as a no-show.`;
    return <Banner icon="alert-circle-outline" tone="danger" message={message} />;
  }
  if (isParticipant || !myApplication?.rejectionReason) return null;
  return (
    <Banner
      icon="information-circle-outline"
      message={`${REJECTION_REASON_LABELS[myApplication.rejectionReason]}.`}
    />
  );
}
