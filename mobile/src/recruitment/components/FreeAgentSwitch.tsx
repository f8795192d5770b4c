import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';

type Props = { value: boolean; isDisabled?: boolean; onChange(isFreeAgent: boolean): void };

export function FreeAgentSwitch(props: Props): ReactNode {
  return (
    <SwitchRow
      icon="telescope-outline"
      title="Free agent"
      subtitle="Team leaders can find you and send offers"
      {...props}
    />
  );
}
