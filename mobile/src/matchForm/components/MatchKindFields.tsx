import { type MatchType, matchTypeSchema, type Sport } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPORT_OPTIONS } from '@/teams';

import type { MatchForm } from '../formSchema';
import { SPORT_DEFAULTS } from '../formValues';
import { MatchTypeOption } from './MatchTypeOption';
import { TeamFields } from './TeamFields';

type Props = { form: MatchForm };

export function MatchKindFields({ form }: Props): ReactNode {
  const [sport, type] = useWatch({ control: form.control, name: ['sport', 'type'] });

  /** Values that the user has not changed follow the sport's defaults. */
  function selectSport(nextSport: Sport): void {
    if (nextSport === sport) return;
    for (const name of ['capacity', 'durationMin'] as const) {
      if (form.getValues(name) === SPORT_DEFAULTS[sport][name]) {
        form.setValue(name, SPORT_DEFAULTS[nextSport][name]);
      }
    }
    form.setValue('capacity', Math.max(form.getValues('capacity'), form.getValues('slots').length));
    form.setValue('invitedTeam', null);
    form.setValue('sport', nextSport);
  }

  function selectType(nextType: MatchType): void {
    if (nextType === type) return;
    form.setValue('slots', []);
    form.setValue('type', nextType);
  }

  return (
    <>
      <Field label="Sport">
        <SegmentedControl label="Sport" options={SPORT_OPTIONS} value={sport} onChange={selectSport} />
      </Field>
      <Field label="Type">
        <View role="radiogroup" aria-label="Type" className="gap-2">
          {matchTypeSchema.options.map((option) => (
            <MatchTypeOption
              key={option}
              type={option}
              isSelected={option === type}
              onPress={() => selectType(option)}
            />
          ))}
        </View>
      </Field>
      {type === 'team' && <TeamFields form={form} />}
    </>
  );
}
