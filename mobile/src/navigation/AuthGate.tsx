import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';

import { SignInFlow } from '@/auth';
import { ProfileSetupScreen } from '@/profile';
import { useSession } from '@/session';

import type { StackParamList } from './routes';

const EXPIRED_PROMPT = 'Your session has ended. Sign in to carry on where you were.';

const PROMPTS: Partial<Record<keyof StackParamList, string>> = {
  MatchDetail: 'Sign in to see this match and apply.',
  CreateMatch: 'Sign in to create a match.',
  Notifications: 'Sign in to see your notifications.',
  ChatRoom: 'Sign in to open this chat.',
  Formation: 'Sign in to see this formation.',
  TeamDetail: 'Sign in to see this team.',
  TeamApplicants: 'Sign in to see your team’s applicants.',
  SentOffers: 'Sign in to see your team’s offers.',
  Offer: 'Sign in to see this offer.',
  PlayerProfile: 'Sign in to see this player.',
  Recorder: 'Sign in to record a match.',
  ReportSync: 'Sign in to sync your reports.',
};

/** A record without an owner is readable on its phone, so its report needs no account. */
const GUEST_ROUTES: (keyof StackParamList)[] = ['Tabs', 'MatchReport'];

type Props = { routeName: keyof StackParamList; children: ReactNode };

/**
 * Shows sign-in, then profile setup, instead of a screen that needs them. The route stays on the stack,
 * so a tap, a deep link or an expired session continues at the same screen afterwards.
 */
export function AuthGate({ routeName, children }: Props): ReactNode {
  const { status, user, manager } = useSession();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  const isAllowed = user ? user.homeRegion !== null : status === 'guest' && GUEST_ROUTES.includes(routeName);
  // The key discards the previous account's component state and query subscriptions.
  if (isAllowed) return <Fragment key={user?.id ?? 'guest'}>{children}</Fragment>;
  if (!isFocused) return null;
  if (user) return <ProfileSetupScreen />;

  return (
    <SignInFlow
      prompt={status === 'expired' ? EXPIRED_PROMPT : PROMPTS[routeName]}
      onBrowseAsGuest={() => {
        void manager.browseAsGuest();
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Matches' }));
      }}
    />
  );
}
