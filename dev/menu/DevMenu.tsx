import { type ReactNode, useState } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';

import { HeaderTabs } from '@/components/ui/HeaderTabs';
import { IconButton } from '@/components/ui/IconButton';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/theme/ThemeScope';

import { simulatedWatch } from '../devServices';
import { WatchSimulator } from '../watch/WatchSimulator';
import { DeviceSwitches } from './DeviceSwitches';
import { TestLoginList } from './TestLoginList';

const PAGES = [
  { value: 'phone', label: 'Phone' },
  { value: 'watch', label: 'Watch' },
];

type Props = { onRestartApp(): void };

export function DevMenu({ onRestartApp }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [page, setPage] = useState('phone');

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={{ left: 8 }}
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-[55%] w-[18px] items-center rounded-l-lg bg-chrome-inset py-1.5 active:opacity-70"
      >
        <Text variant="micro" color="accent" allowFontScaling={false} className="text-center">
          {'D\nE\nV'}
        </Text>
      </Pressable>
    );
  }

  return (
    <Modal statusBarTranslucent onRequestClose={() => setIsOpen(false)}>
      <ThemeScope className="flex-1">
        <TabHeader
          title="Dev menu"
          action={<IconButton icon="close" label="Close dev menu" onPress={() => setIsOpen(false)} />}
        >
          <HeaderTabs label="Device" options={PAGES} value={page} onChange={setPage} />
        </TabHeader>
        <ScrollView className="flex-1 bg-background">
          <View className="gap-3 p-gutter pb-12">
            {page === 'watch' ? (
              <WatchSimulator watch={simulatedWatch} />
            ) : (
              <>
                <DeviceSwitches onRestartApp={onRestartApp} />
                <TestLoginList
                  onSignIn={() => {
                    setIsOpen(false);
                    onRestartApp();
                  }}
                />
              </>
            )}
          </View>
        </ScrollView>
      </ThemeScope>
    </Modal>
  );
}
