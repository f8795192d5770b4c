import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';

import type { SimulatedWatch } from './simulatedWatch';
import type { WatchSwitches } from './simulatedWatchState';

const SWITCHES: { name: keyof WatchSwitches; title: string; icon: IconName }[] = [
  { name: 'isConnected', title: 'Connected', icon: 'bluetooth' },
  { name: 'isPaired', title: 'Paired', icon: 'link-outline' },
  { name: 'hasPermissions', title: 'Permissions granted', icon: 'shield-checkmark-outline' },
  { name: 'hasGps', title: 'GPS', icon: 'navigate-outline' },
  { name: 'hasHeartRateSensor', title: 'Heart rate sensor', icon: 'heart-outline' },
  { name: 'isPhoneSupported', title: 'Phone supports Wear OS', icon: 'phone-portrait-outline' },
];

type Props = { watch: SimulatedWatch };

export function WatchSwitchList({ watch }: Props): ReactNode {
  const state = useStore(watch.store);

  return (
    <Section title="Connection and sensors">
      <RowGroup>
        {SWITCHES.map(({ name, title, icon }) => (
          <SwitchRow
            key={name}
            title={title}
            icon={icon}
            value={state[name]}
            onChange={(value) => watch.setSwitches({ [name]: value })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
