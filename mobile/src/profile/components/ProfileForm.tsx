import { zodResolver } from '@hookform/resolvers/zod';
import { type Profile, profileSchema } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { showFormError } from '@/lib/formErrors';
import { type StoredValue, useDraftAutosave, useUpdateUser } from '@/session';

import { ProfileFields } from './ProfileFields';

type Props = {
  initialValues: Profile;
  draft: StoredValue<Profile>;
  submitLabel: string;
  header?: ReactNode;
  footer?: ReactNode;
  onSave?(): void;
};

export function ProfileForm({ initialValues, draft, submitLabel, header, footer, onSave }: Props): ReactNode {
  const userUpdate = useUpdateUser({
    meta: { hasInlineError: true },
    onSuccess() {
      draft.saveValue(null);
      onSave?.();
    },
  });
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: draft.value ?? initialValues });
  useDraftAutosave(form, draft);

  const submitForm = form.handleSubmit((profile) =>
    userUpdate.mutate(profile, { onError: (error) => showFormError(form, error) }),
  );

  return (
    <>
      <ScrollBody>
        {header}
        <ProfileFields control={form.control} />
        {footer}
      </ScrollBody>
      <BottomBar>
        <Button label={submitLabel} isLoading={userUpdate.isPending} onPress={submitForm} />
      </BottomBar>
    </>
  );
}
