import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/lib/durationFormats';
import { showSuccessToast } from '@/lib/toasts';

import { getStatusLabel } from '../labels';
import { useRunningRecording } from '../useRunningRecording';
import type { PhoneRecording } from '../useStoredRecording';

type Props = { recording: PhoneRecording };

export function RecordingBarContent({ recording }: Props): ReactNode {
  const navigation = useNavigation();
  const { view } = useRunningRecording(recording, () =>
    showSuccessToast('Your recording ended. It’s saved in Reports.'),
  );

  return (
    <Pressable
      role="button"
      aria-label="Return to your recording"
      onPress={() => navigation.navigate('Recorder')}
      className="min-h-11 flex-row items-center gap-2 bg-accent px-gutter active:opacity-80"
    >
      <Icon name={view.status === 'on_break' ? 'pause' : 'stopwatch'} color="on-accent" />
      <Text weight="bold" color="on-accent" numberOfLines={1} className="flex-1">
        {getStatusLabel(view)}
      </Text>
      {view.status === 'playing' && (
        <Text weight="bold" color="on-accent">
          {formatClock(view.segmentPlayTimeMs)}
        </Text>
      )}
      <Icon name="chevron-forward" size={18} color="on-accent" />
    </Pressable>
  );
}
