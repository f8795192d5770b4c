import { zodResolver } from '@hookform/resolvers/zod';
import { type Team, type TeamFields, teamFieldsSchema } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { showSuccessToast } from '@/lib/toasts';
import { RegionField } from '@/regions';
import { type StoredValue, useDraftAutosave } from '@/session';
import { SPORT_OPTIONS } from '@/teams';

import type { LogoChange } from '../api';
import { useSaveTeam } from '../hooks';
import { LogoField } from './LogoField';

type Props = {
  /** The team being edited. Omitted for a new team. */
  team?: Team;
  initialValues: TeamFields;
  draft: StoredValue<TeamFields>;
};

export function TeamForm({ team, initialValues, draft }: Props): ReactNode {
  const navigation = useNavigation();
  const mutation = useSaveTeam(team, () => draft.saveValue(null));
  const form = useForm<TeamFields>({
    resolver: zodResolver(teamFieldsSchema),
    defaultValues: draft.value ?? initialValues,
  });
  useDraftAutosave(form, draft);

  const { control } = form;
  const [logoChange, setLogoChange] = useState<LogoChange>('unchanged');
  const { field: sportField } = useController({ control, name: 'sport' });
  const { field: regionField, fieldState: regionState } = useController({ control, name: 'region' });
  const { field: isOpenField } = useController({ control, name: 'isOpen' });

  function finishEditing(message: string): void {
    draft.saveValue(null);
    showSuccessToast(message);
    navigation.goBack();
  }

  function submitTeam(fields: TeamFields): void {
    mutation.mutate(
      { fields, logoChange },
      { onSuccess: () => finishEditing(team ? 'Team saved' : 'Team created') },
    );
  }

  return (
    <>
      <ScrollBody>
        <LogoField team={team} value={logoChange} onChange={setLogoChange} />
        <TextField
          control={control}
          name="name"
          label="Team name"
          icon="shield-outline"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        {!team && (
          <Field label="Sport" hint="You can be in one team per sport. This can’t change later.">
            <SegmentedControl
              label="Sport"
              options={SPORT_OPTIONS}
              value={sportField.value}
              onChange={sportField.onChange}
            />
          </Field>
        )}
        <RegionField
          label="Region"
          value={regionField.value}
          error={regionState.error?.message}
          onChange={regionField.onChange}
        />
        <RowGroup>
          <SwitchRow
            icon="person-add-outline"
            title="Open to new players"
            subtitle="Players can find the team and apply."
            value={isOpenField.value}
            onChange={isOpenField.onChange}
          />
        </RowGroup>
        {draft.value && <TextButton label="Discard draft" onPress={() => finishEditing('Draft discarded')} />}
      </ScrollBody>
      <BottomBar>
        <Button
          label={team ? 'Save changes' : 'Create team'}
          isLoading={mutation.isPending}
          onPress={form.handleSubmit(submitTeam)}
        />
      </BottomBar>
    </>
  );
}
