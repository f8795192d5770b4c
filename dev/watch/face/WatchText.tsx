import type { ComponentProps, ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

export const WATCH_CLOCK_STYLE = { fontSize: 38, lineHeight: 44 };

/** The face has a fixed size, so its text ignores the phone's font scale. */
export function WatchText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text allowFontScaling={false} className="text-center" {...props} />;
}
