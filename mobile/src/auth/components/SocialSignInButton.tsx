import type { ReactNode } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';

import { useAuthOptions, useSocialSignIn } from '../hooks';

/** Renders nothing when the server has no identity provider. */
export function SocialSignInButton(): ReactNode {
  const providerName = useAuthOptions().data?.socialProviderName;
  const { mutate, error, isPending } = useSocialSignIn();
  if (!providerName) return null;

  return (
    <>
      {error && (
        <Banner
          icon="alert-circle-outline"
          tone={hasErrorCode(error, 'cancelled') ? 'accent' : 'danger'}
          message={getErrorMessage(error)}
        />
      )}
      <Button
        label={`Continue with ${providerName}`}
        icon={providerName === 'Google' ? 'logo-google' : 'key-outline'}
        variant="secondary"
        isLoading={isPending}
        onPress={mutate}
      />
    </>
  );
}
