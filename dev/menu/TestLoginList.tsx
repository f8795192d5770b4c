import { type ReactNode, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { createHttpClient } from '@/api/httpClient';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

import { devServices } from '../devServices';
import { getTestCredentials, TEST_LOGINS } from '../server/demo/testLogins';

async function storeTestSession(nickname: string): Promise<void> {
  const api = createHttpClient(devServices.apiUrl, null);
  await devServices.tokenStore.saveSession(await api.post('/auth/login', getTestCredentials(nickname)));
}

type Props = { onSignIn(): void };

export function TestLoginList({ onSignIn }: Props): ReactNode {
  const [error, setError] = useState<Error | null>(null);

  return (
    <Section title="Sign in as">
      {error && <Banner icon="alert-circle-outline" tone="danger" message={getErrorMessage(error)} />}
      <RowGroup>
        {TEST_LOGINS.map(({ nickname, role }) => (
          <Row
            key={nickname}
            icon="person-outline"
            title={nickname}
            subtitle={role}
            onPress={() => storeTestSession(nickname).then(onSignIn, setError)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
