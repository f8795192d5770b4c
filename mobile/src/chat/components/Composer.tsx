import { countCodePoints, MAX_MESSAGE_LENGTH, messageBodySchema } from '@nearpost/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import type { StoredValue } from '@/session';
import { GAP } from '@/theme/measures';

const COUNTER_MIN_LENGTH = 900;
const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 24;
const MAX_LINE_COUNT = 5;

type Props = {
  draft: StoredValue<string>;
  isDisabled: boolean;
  /** Describes a connection that is not ready. */
  statusText: string | null;
  onSend(body: string): void;
};

export function Composer({ draft, isDisabled, statusText, onSend }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isScreenFocused = useIsFocused();
  const draftText = draft.value ?? '';
  // `draft.value` updates asynchronously, which is too late for a controlled input.
  const [text, setText] = useState(draftText);
  // A screen higher in the stack can show the same room and edit its draft.
  if (!isScreenFocused && text !== draftText) setText(draftText);

  const { data: body, error } = messageBodySchema.safeParse(text);
  const characterCount = countCodePoints(text.trim());
  const errorText = characterCount > 0 ? error?.issues[0]?.message : undefined;
  const hasCounter = characterCount >= COUNTER_MIN_LENGTH;
  const captionColor = errorText ? 'danger' : 'muted';
  // A multiline input can keep its grown height after its value is cleared.
  const maxLineCount = text === '' ? 1 : MAX_LINE_COUNT;

  function changeText(nextText: string): void {
    setText(nextText);
    draft.saveValue(nextText || null);
  }

  function sendBody(): void {
    if (!body) return;
    onSend(body);
    changeText('');
  }

  return (
    <View
      className="gap-1.5 border-t border-border bg-surface px-gutter pt-3"
      style={{ paddingBottom: insets.bottom + GAP }}
    >
      <View className="flex-row items-end gap-2.5">
        <Input
          multiline
          label="Message"
          placeholder="Write a message"
          value={text}
          editable={!isDisabled}
          aria-disabled={isDisabled}
          isInvalid={errorText !== undefined}
          onChangeText={changeText}
          className={isDisabled ? 'flex-1 opacity-60' : 'flex-1'}
          style={{ minHeight: 44, maxHeight: VERTICAL_PADDING + maxLineCount * LINE_HEIGHT * fontScale }}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          className="mb-0.5"
          isDisabled={isDisabled || !body}
          onPress={sendBody}
        />
      </View>
      {errorText || statusText || hasCounter ? (
        <View className="flex-row gap-3">
          <Text aria-live="polite" variant="caption" color={captionColor} className="flex-1">
            {errorText ?? statusText}
          </Text>
          {hasCounter && (
            <Text variant="caption" color={captionColor}>{`${characterCount}/${MAX_MESSAGE_LENGTH}`}</Text>
          )}
        </View>
      ) : null}
    </View>
  );
}
