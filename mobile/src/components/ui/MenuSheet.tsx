import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import type { Tone } from './tones';

export type MenuItem = { title: string; subtitle?: string; icon: IconName; tone?: Tone; onPress(): void };

type Props = { title: string; items: MenuItem[]; onClose(): void };

/** A sheet of actions. Choosing one calls `onClose`, then the item's `onPress`. */
export function MenuSheet({ title, items, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map(({ onPress, ...item }) => (
          <Row
            key={item.title}
            {...item}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
