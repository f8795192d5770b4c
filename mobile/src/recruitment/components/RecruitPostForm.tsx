import { zodResolver } from '@hookform/resolvers/zod';
import {
  idSchema,
  type RecruitPost,
  type RecruitPostFields,
  recruitPostFieldsSchema,
  type Team,
} from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { PositionsField } from '@/components/ui/PositionsField';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { showSuccessToast } from '@/lib/toasts';
import { type StoredValue, useDraftAutosave } from '@/session';

import { useSaveRecruitPost } from '../hooks';
import { ClosePostButton } from './ClosePostButton';

/** The draft holds the id, so that a retry after a restart creates no second post. */
export type RecruitPostDraft = RecruitPostFields & { id: string };

const draftSchema = recruitPostFieldsSchema.extend({ id: idSchema });

type Props = { team: Team; post: RecruitPost | undefined; draft: StoredValue<RecruitPostDraft> };

export function RecruitPostForm({ team, post, draft }: Props): ReactNode {
  const navigation = useNavigation();
  const mutation = useSaveRecruitPost(() => draft.saveValue(null));
  const form = useForm<RecruitPostDraft>({
    resolver: zodResolver(draftSchema),
    defaultValues: draft.value ?? post ?? { id: randomUUID(), positions: [], message: '' },
  });
  const { field: positionsField } = useController({ control: form.control, name: 'positions' });
  useDraftAutosave(form, draft);

  function finishEditing(message: string): void {
    draft.saveValue(null);
    showSuccessToast(message);
    navigation.goBack();
  }

  function submitPost(values: RecruitPostDraft): void {
    mutation.mutate(
      { ...values, teamId: team.id },
      { onSuccess: () => finishEditing(post ? 'Post saved' : 'Post published') },
    );
  }

  return (
    <>
      <ScrollBody>
        {!team.isOpen && (
          <Banner
            icon="lock-closed-outline"
            message="Your team is closed, so players can’t find it or apply."
            action={{
              label: 'Edit team',
              onPress: () => navigation.navigate('EditTeam', { teamId: team.id }),
            }}
          />
        )}
        <PositionsField
          label="Positions you need"
          hint="Choose none if any position will do."
          sport={team.sport}
          value={positionsField.value}
          onChange={positionsField.onChange}
        />
        <TextField
          control={form.control}
          name="message"
          label="Message"
          placeholder="Your level, when and where you play, and any fees"
          hint="Shown on your team’s page and in Find a team."
          multiline
        />
        {draft.value && <TextButton label="Discard draft" onPress={() => finishEditing('Draft discarded')} />}
        {post && <ClosePostButton post={post} onClosed={() => finishEditing('Post closed')} />}
      </ScrollBody>
      <BottomBar>
        <Button
          label={post ? 'Save post' : 'Publish post'}
          isLoading={mutation.isPending}
          onPress={form.handleSubmit(submitPost)}
        />
      </BottomBar>
    </>
  );
}
