import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/lib/textFormats';
import { useServices } from '@/services';
import type { ColorToken } from '@/theme/palettes';

import { Text } from './Text';

type Props = {
  name: string;
  /** Relative to the API's address. */
  imageUrl: string | null;
  size: number;
  borderRadius: number;
  backgroundColor: string | undefined;
  color: ColorToken;
};

/** The initials show until the image covers them, and remain when it cannot load. */
export function ImageOrInitials({
  name,
  imageUrl,
  size,
  borderRadius,
  backgroundColor,
  color,
}: Props): ReactNode {
  const { apiUrl } = useServices();

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius, backgroundColor }}
    >
      <Text
        weight="bold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {imageUrl ? (
        <Image source={{ uri: apiUrl + imageUrl }} recyclingKey={imageUrl} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
