import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

type Props = { children: ReactNode };

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: Props): ReactNode {
  return (
    <View className="rounded-card border border-border bg-surface px-4 py-1">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
