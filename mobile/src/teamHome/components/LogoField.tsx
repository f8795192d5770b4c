import type { Team } from '@nearpost/domain';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Crest } from '@/components/ui/Crest';
import { IconTile } from '@/components/ui/IconTile';
import { TextButton } from '@/components/ui/TextButton';
import { usePickImage } from '@/images';

import type { LogoChange } from '../api';

const LOGO_SIZE = 64;

type Props = { team: Team | undefined; value: LogoChange; onChange(change: LogoChange): void };

export function LogoField({ team, value, onChange }: Props): ReactNode {
  const pickImage = usePickImage();
  const pickedUri = typeof value === 'object' ? value.uri : null;
  const logoUrl = value === 'unchanged' && team ? team.logoUrl : null;
  const hasLogo = pickedUri !== null || logoUrl !== null;

  async function chooseLogo(): Promise<void> {
    const image = await pickImage();
    if (image) onChange(image);
  }

  function renderPreview(): ReactNode {
    if (pickedUri) return <Image source={{ uri: pickedUri }} style={styles.preview} />;
    return team ? (
      <Crest team={{ ...team, logoUrl }} size={LOGO_SIZE} />
    ) : (
      <IconTile icon="shield-outline" size="large" />
    );
  }

  return (
    <View className="items-center pt-2">
      {renderPreview()}
      <View className="flex-row gap-6">
        <TextButton label={hasLogo ? 'Change logo' : 'Add a logo'} onPress={chooseLogo} />
        {hasLogo && <TextButton label="Remove logo" color="danger" onPress={() => onChange('removed')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ preview: { width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: 20 } });
