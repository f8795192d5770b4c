import { isMatchParticipant, type MatchDetail, REJECTION_REASON_LABELS } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';

type Props = { match: MatchDetail };

/** Explains an application that did not end with the user playing. */
export function ApplicationBanner({ match }: Props): ReactNode {
  const { myApplication, viewer } = match;
  if (myApplication?.status === 'no_show')
    return <Banner icon="alert-circle-outline" tone="danger" message="The host marked you as a no-show." />;
  if (!myApplication?.rejectionReason || isMatchParticipant(match, viewer.userId)) return null;
  return (
    <Banner
      icon="information-circle-outline"
      message={`${REJECTION_REASON_LABELS[myApplication.rejectionReason]}.`}
    />
  );
}
