import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { devServices } from '../devServices';

const { connectivityMonitor, locationProvider } = devServices;

type Props = { onRestartApp(): void };

export function DeviceSwitches({ onRestartApp }: Props): ReactNode {
  const { isOnline } = useStore(connectivityMonitor.store);
  const { permission } = useStore(locationProvider.store);

  return (
    <Section title="Device">
      <RowGroup>
        <SwitchRow
          title="Online"
          icon="wifi"
          value={isOnline}
          onChange={(value) => connectivityMonitor.store.setState({ isOnline: value })}
        />
        <SwitchRow
          title="Location permission"
          subtitle="Changing it restarts the app"
          icon="navigate-outline"
          value={permission === 'granted'}
          onChange={(isGranted) => {
            locationProvider.store.setState({ permission: isGranted ? 'granted' : 'denied' });
            onRestartApp();
          }}
        />
      </RowGroup>
    </Section>
  );
}
