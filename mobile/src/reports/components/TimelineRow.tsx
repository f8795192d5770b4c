import type { TimelineEntry } from '@nearpost/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { formatShortDuration } from '@/lib/durationFormats';
import { joinDetails } from '@/lib/textFormats';

const EVENT_STYLES = {
  start: { label: 'Kick-off', icon: 'play', ...TONES.neutral },
  goal: { label: 'Goal', icon: 'football', className: 'bg-accent', color: 'on-accent' },
  assist: { label: 'Assist', icon: 'git-merge-outline', ...TONES.primary },
  break: { label: 'Break', icon: 'pause', ...TONES.neutral },
  resume: { label: 'Back on', icon: 'play', ...TONES.neutral },
  next_segment: { label: 'Next segment', icon: 'play-skip-forward', ...TONES.neutral },
  end: { label: 'Full time', icon: 'flag', ...TONES.neutral },
} as const;

type Props = { entry: TimelineEntry };

export function TimelineRow({ entry: { type, minute, breakDurationMs } }: Props): ReactNode {
  const { label, icon, className, color } = EVENT_STYLES[type];
  const description = joinDetails(label, breakDurationMs !== null && formatShortDuration(breakDurationMs));

  return (
    <View
      accessible
      aria-label={`Minute ${minute}: ${description}`}
      className="min-h-10 flex-row items-center gap-2.5"
    >
      <Text weight="bold" color="muted" className="min-w-8 text-right">
        {minute}′
      </Text>
      <View className={clsx('h-[30px] w-[30px] items-center justify-center rounded-full', className)}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text weight="semibold" className="flex-1">
        {description}
      </Text>
    </View>
  );
}
