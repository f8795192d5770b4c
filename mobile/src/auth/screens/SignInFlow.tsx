import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useSession } from '@/session';

import { CreateAccountStep } from '../components/CreateAccountStep';
import { ForgotPasswordStep } from '../components/ForgotPasswordStep';
import { ResetPasswordStep } from '../components/ResetPasswordStep';
import { SignInStep } from '../components/SignInStep';

/** `email` passes from each step to the next, so that the user types it once. */
type FlowState = { step: 'signIn' | 'createAccount' | 'forgotPassword' | 'resetPassword'; email: string };

type Props = {
  /** Names the action that needs sign-in. */
  prompt?: string;
  onBrowseAsGuest(): void;
};

/** The steps are local state, not routes, because the flow renders inside the route that needs sign-in. */
export function SignInFlow({ prompt, onBrowseAsGuest }: Props): ReactNode {
  const navigation = useNavigation();
  // For anyone but a guest, the previous screen would ask for sign-in too.
  const canGoBack = useSession().status === 'guest';
  const [state, setState] = useState<FlowState>({ step: 'signIn', email: '' });
  const openSignIn = (email: string): void => setState({ step: 'signIn', email });

  switch (state.step) {
    case 'signIn':
      return (
        <SignInStep
          prompt={prompt}
          defaultEmail={state.email}
          onCreateAccount={(email) => setState({ step: 'createAccount', email })}
          onForgotPassword={(email) => setState({ step: 'forgotPassword', email })}
          onBrowseAsGuest={onBrowseAsGuest}
          onBack={canGoBack ? navigation.goBack : undefined}
        />
      );
    case 'createAccount':
      return <CreateAccountStep defaultEmail={state.email} onBack={openSignIn} />;
    case 'forgotPassword':
      return (
        <ForgotPasswordStep
          defaultEmail={state.email}
          onContinue={(email) => setState({ step: 'resetPassword', email })}
          onBack={openSignIn}
        />
      );
    case 'resetPassword':
      return (
        <ResetPasswordStep
          email={state.email}
          onBack={() => setState({ ...state, step: 'forgotPassword' })}
        />
      );
  }
}
