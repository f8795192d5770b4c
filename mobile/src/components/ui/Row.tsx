import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { FittedText } from './FittedText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

const CONTENT_CLASS_NAME = 'min-h-14 flex-1 flex-row items-center gap-3 py-3';

type Props = {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Shown in the icon's position, such as an `Avatar`. */
  leading?: ReactNode;
  /** Content that is part of the row, such as a `Chip`. A pressable row shows a chevron by default. */
  trailing?: ReactNode;
  /** Controls beside the row, which a screen reader reaches separately. */
  action?: ReactNode;
  onPress?(): void;
};

/** One line of a `RowGroup`. */
export function Row({ title, subtitle, icon, tone, leading, trailing, action, onPress }: Props): ReactNode {
  const hasChevron = onPress && trailing === undefined && !action;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <FittedText weight="semibold" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </FittedText>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
    </>
  );

  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={clsx(CONTENT_CLASS_NAME, 'active:opacity-60')}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASS_NAME}>{content}</View>
      )}
      {action}
    </View>
  );
}
