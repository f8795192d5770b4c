import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useBackHandler } from '@/lib/useBackHandler';

import type { MatchFormValues } from '../formSchema';
import { type MatchDraft, useLedTeam } from '../hooks';
import { STEP_INDEXES, STEPS } from '../steps';
import { useMatchForm } from '../useMatchForm';
import { usePostMatch } from '../usePostMatch';
import { DraftBanner } from './DraftBanner';
import { MatchKindFields } from './MatchKindFields';
import { MatchReview } from './MatchReview';
import { PlayerFields } from './PlayerFields';
import { StepProgress } from './StepProgress';
import { VenueFields } from './VenueFields';

type Props = { title: string; draft: MatchDraft; buildInitialValues(): MatchFormValues };

export function CreateMatchForm({ title, draft, buildInitialValues }: Props): ReactNode {
  const navigation = useNavigation();
  const [initialValues] = useState(buildInitialValues);
  const { form, isDraftRestored, discardDraft } = useMatchForm(draft, initialValues);
  const { isPosting, postMatch } = usePostMatch(form, draft);
  const values = useWatch({ control: form.control, compute: (allValues: MatchFormValues) => allValues });
  const { stepIndex } = values;
  const isTeamMissing = !useLedTeam(values.sport) && values.type === 'team';

  function showStep(index: number): void {
    Keyboard.dismiss();
    form.setValue('stepIndex', index);
  }

  async function showNextStep(): Promise<void> {
    if (await form.trigger(STEPS[stepIndex]?.fieldNames, { shouldFocus: true })) showStep(stepIndex + 1);
  }

  const showPreviousStep = (): void => showStep(stepIndex - 1);
  useBackHandler(showPreviousStep, stepIndex > 0);

  const submitForm = form.handleSubmit(postMatch, (errors) =>
    showStep(STEPS.findIndex((step) => step.fieldNames.some((name) => name in errors))),
  );

  return (
    <Screen
      header={
        <DetailHeader
          title={title}
          onBack={stepIndex > 0 ? showPreviousStep : undefined}
          action={
            stepIndex > 0 && (
              <IconButton icon="close" label="Close and keep the draft" onPress={navigation.goBack} />
            )
          }
        >
          <StepProgress stepIndex={stepIndex} />
        </DetailHeader>
      }
    >
      <ScrollBody key={stepIndex}>
        {isDraftRestored && <DraftBanner onDiscard={discardDraft} />}
        {stepIndex === STEP_INDEXES.match && <MatchKindFields form={form} />}
        {stepIndex === STEP_INDEXES.venue && <VenueFields form={form} />}
        {stepIndex === STEP_INDEXES.players && <PlayerFields form={form} />}
        {stepIndex === STEP_INDEXES.review && <MatchReview values={values} onEditStep={showStep} />}
      </ScrollBody>
      <BottomBar>
        {stepIndex === STEP_INDEXES.review ? (
          <Button label="Post match" isLoading={isPosting} onPress={submitForm} />
        ) : (
          <Button
            label="Continue"
            isDisabled={stepIndex === STEP_INDEXES.match && isTeamMissing}
            onPress={showNextStep}
          />
        )}
      </BottomBar>
    </Screen>
  );
}
