import type {
  AuthOptions,
  AuthResult,
  Credentials,
  PasswordChange,
  PasswordReset,
  ResetCodeRequest,
} from '@nearpost/domain';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { HttpClient } from '@/api/httpClient';
import { useAppQuery } from '@/api/useAppQuery';
import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';
import { useApi, useSession } from '@/session';

import {
  changePassword,
  exchangeSocialGrant,
  fetchAuthOptions,
  registerAccount,
  requestResetCode,
  resetPassword,
  signInWithPassword,
} from './api';
import { authKeys } from './queryKeys';
import { requestSocialGrant } from './socialGrant';

export function useAuthOptions(): UseQueryResult<AuthOptions> {
  const api = useApi();
  return useAppQuery({ queryKey: authKeys.options, queryFn: () => fetchAuthOptions(api) });
}

/** A mutation that opens the session which `authenticateUser` returns. */
function useSignInMutation<Input>(
  authenticateUser: (api: HttpClient, input: Input) => Promise<AuthResult>,
): UseMutationResult<void, Error, Input> {
  const { api, manager } = useSession();
  return useSingleFlightMutation({
    meta: { hasInlineError: true },
    mutationFn: async (input) => manager.signIn(await authenticateUser(api, input)),
  });
}

export function usePasswordSignIn(): UseMutationResult<void, Error, Credentials> {
  return useSignInMutation(signInWithPassword);
}

export function useRegisterAccount(): UseMutationResult<void, Error, Credentials> {
  return useSignInMutation(registerAccount);
}

export function useSocialSignIn(): UseMutationResult<void, Error, void> {
  return useSignInMutation(async (api) => exchangeSocialGrant(api, await requestSocialGrant(api)));
}

export function useResetPassword(): UseMutationResult<void, Error, PasswordReset> {
  return useSignInMutation(resetPassword);
}

export function useRequestResetCode(): UseMutationResult<void, Error, ResetCodeRequest> {
  const api = useApi();
  return useSingleFlightMutation({
    meta: { hasInlineError: true },
    mutationFn: (request) => requestResetCode(api, request),
  });
}

export function useChangePassword(): UseMutationResult<void, Error, PasswordChange> {
  const api = useApi();
  return useSingleFlightMutation({
    meta: { hasInlineError: true },
    mutationFn: (change) => changePassword(api, change),
  });
}
