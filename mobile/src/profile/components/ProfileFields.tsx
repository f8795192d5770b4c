import type { Profile } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { View } from 'react-native';

import { PositionsField } from '@/components/ui/PositionsField';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextField } from '@/components/ui/TextField';
import { FreeAgentSwitch } from '@/recruitment';
import { RegionField } from '@/regions';

type Props = { control: Control<Profile> };

export function ProfileFields({ control }: Props): ReactNode {
  return (
    <View className="gap-4">
      <TextField
        control={control}
        name="nickname"
        label="Nickname"
        icon="person-outline"
        placeholder="What teammates call you"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="positions"
        render={({ field }) => (
          <PositionsField
            label="Preferred positions"
            hint="Choose any that you’re happy to play."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="homeRegion"
        render={({ field, fieldState }) => (
          <RegionField
            label="Home region"
            hint="You’ll see matches here first."
            error={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <RowGroup>
        <Controller
          control={control}
          name="isFreeAgent"
          render={({ field }) => <FreeAgentSwitch value={field.value} onChange={field.onChange} />}
        />
      </RowGroup>
    </View>
  );
}
