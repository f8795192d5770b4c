import { buildTimeline, getBreakIntervals, type RecorderEvents, type RecorderView } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { TimelineRow } from '@/reports';

type Props = { events: RecorderEvents; undoable: RecorderView['undoable']; onUndo(): void };

/** Newest first, so that the last tap is visible without scrolling. */
export function RecordedEvents({ events, undoable, onUndo }: Props): ReactNode {
  const timeline = buildTimeline(events, getBreakIntervals(events), Date.parse(events[0].at));

  return (
    <Section
      title="So far"
      action={
        undoable && <TextButton label={`Undo ${undoable.type} · ${undoable.minute}′`} onPress={onUndo} />
      }
    >
      <Card variant="row">
        {timeline.map((entry, index) => <TimelineRow key={index} entry={entry} />).reverse()}
      </Card>
    </Section>
  );
}
