import type {
  FreeAgent,
  FreeAgentQuery,
  NewOffer,
  NewTeamApplication,
  Offer,
  OfferUpdate,
  RecruitPost,
  RecruitPostFields,
  RecruitPostKey,
  TeamApplication,
  TeamApplicationUpdate,
  TeamRequest,
} from '@nearpost/domain';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useAppQuery } from '@/api/useAppQuery';
import { type PagedQuery, usePagedQuery } from '@/api/usePagedQuery';
import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';
import { useApi } from '@/session';

import {
  applyToTeam,
  closeRecruitPost,
  fetchApplicants,
  fetchFreeAgents,
  fetchOffer,
  fetchRecruitPosts,
  fetchSentOffers,
  fetchTeamRequests,
  saveRecruitPost,
  sendOffer,
  updateOffer,
  updateTeamApplication,
} from './api';
import { announceRequestStatus } from './confirmations';
import { recruitmentKeys } from './queryKeys';

/** The signed-in user's offers and team applications, newest first. */
export function useTeamRequests(): UseQueryResult<TeamRequest[]> {
  const api = useApi();
  return useAppQuery({ queryKey: recruitmentKeys.requests, queryFn: () => fetchTeamRequests(api) });
}

export function useTeamApplicants(teamId: string): PagedQuery<TeamApplication> {
  const api = useApi();
  return usePagedQuery({
    queryKey: recruitmentKeys.applicants(teamId),
    fetchPage: (cursor) => fetchApplicants(api, teamId, { cursor }),
  });
}

export function useFreeAgents(teamId: string, query: FreeAgentQuery): PagedQuery<FreeAgent> {
  const api = useApi();
  return usePagedQuery({
    queryKey: recruitmentKeys.freeAgents(teamId, query),
    fetchPage: (cursor) => fetchFreeAgents(api, teamId, { ...query, cursor }),
  });
}

export function useSentOffers(teamId: string): PagedQuery<Offer> {
  const api = useApi();
  return usePagedQuery({
    queryKey: recruitmentKeys.sentOffers(teamId),
    fetchPage: (cursor) => fetchSentOffers(api, teamId, { cursor }),
  });
}

export function useOffer(offerId: string): UseQueryResult<Offer> {
  const api = useApi();
  return useAppQuery({ queryKey: recruitmentKeys.offer(offerId), queryFn: () => fetchOffer(api, offerId) });
}

export function useRecruitPosts(teamId: string): UseQueryResult<RecruitPost[]> {
  const api = useApi();
  return useAppQuery({
    queryKey: recruitmentKeys.posts(teamId),
    queryFn: () => fetchRecruitPosts(api, teamId),
  });
}

export function useApplyToTeam(): UseMutationResult<TeamApplication, Error, NewTeamApplication> {
  const api = useApi();
  return useSingleFlightMutation({
    mutationFn: (application) => applyToTeam(api, application),
    onSuccess: announceRequestStatus,
  });
}

export function useUpdateTeamApplication(
  applicationId: string,
): UseMutationResult<TeamApplication, Error, TeamApplicationUpdate['status']> {
  const api = useApi();
  return useSingleFlightMutation({
    mutationFn: (status) => updateTeamApplication(api, applicationId, { status }),
    onSuccess: announceRequestStatus,
  });
}

/** `onSuccess` also runs when the user has closed the sheet while the request was in progress. */
export function useSendOffer(onSuccess: () => void): UseMutationResult<Offer, Error, NewOffer> {
  const api = useApi();
  return useSingleFlightMutation({
    mutationFn: (offer) => sendOffer(api, offer),
    onSuccess(offer) {
      announceRequestStatus(offer);
      onSuccess();
    },
  });
}

export function useUpdateOffer(offerId: string): UseMutationResult<Offer, Error, OfferUpdate['status']> {
  const api = useApi();
  return useSingleFlightMutation({
    mutationFn: (status) => updateOffer(api, offerId, { status }),
    onSuccess: announceRequestStatus,
  });
}

/** `onSuccess` also runs when the user has left the screen while the request was in progress. */
export function useSaveRecruitPost(
  onSuccess: () => void,
): UseMutationResult<RecruitPost, Error, RecruitPostKey & RecruitPostFields> {
  const api = useApi();
  return useSingleFlightMutation({ mutationFn: (post) => saveRecruitPost(api, post), onSuccess });
}

export function useCloseRecruitPost(): UseMutationResult<void, Error, RecruitPostKey> {
  const api = useApi();
  return useSingleFlightMutation({ mutationFn: (post) => closeRecruitPost(api, post) });
}
