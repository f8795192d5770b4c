import type { SegmentReport } from '@nearpost/domain';
import { Fragment, type ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Section } from '@/components/ui/Section';

import { SegmentTimeline } from './SegmentTimeline';

type Props = { segments: SegmentReport[] };

export function TimelineSection({ segments }: Props): ReactNode {
  return (
    <Section title="Timeline">
      <Card className="gap-3">
        {segments.map((segment) => (
          <Fragment key={segment.index}>
            {segment.index > 0 && <Divider />}
            <SegmentTimeline segment={segment} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
