import type {
  FreeAgent,
  FreeAgentQuery,
  NewOffer,
  NewTeamApplication,
  Offer,
  OfferUpdate,
  Page,
  PageQuery,
  RecruitPost,
  RecruitPostFields,
  RecruitPostKey,
  TeamApplication,
  TeamApplicationUpdate,
  TeamRequest,
} from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

export async function fetchTeamRequests(api: HttpClient): Promise<TeamRequest[]> {
  return (await api.get<Page<TeamRequest>>('/users/me/team-requests')).items;
}

export function fetchApplicants(
  api: HttpClient,
  teamId: string,
  params: PageQuery,
): Promise<Page<TeamApplication>> {
  return api.get(`/teams/${teamId}/applications`, { params });
}

export function applyToTeam(api: HttpClient, application: NewTeamApplication): Promise<TeamApplication> {
  return api.post('/team-applications', application);
}

export function updateTeamApplication(
  api: HttpClient,
  id: string,
  update: TeamApplicationUpdate,
): Promise<TeamApplication> {
  return api.patch(`/team-applications/${id}`, update);
}

export function fetchFreeAgents(
  api: HttpClient,
  teamId: string,
  params: FreeAgentQuery,
): Promise<Page<FreeAgent>> {
  return api.get(`/teams/${teamId}/free-agents`, { params });
}

export function fetchSentOffers(api: HttpClient, teamId: string, params: PageQuery): Promise<Page<Offer>> {
  return api.get(`/teams/${teamId}/offers`, { params });
}

export function fetchOffer(api: HttpClient, id: string): Promise<Offer> {
  return api.get(`/offers/${id}`);
}

export function sendOffer(api: HttpClient, offer: NewOffer): Promise<Offer> {
  return api.post('/offers', offer);
}

export function updateOffer(api: HttpClient, id: string, update: OfferUpdate): Promise<Offer> {
  return api.patch(`/offers/${id}`, update);
}

export async function fetchRecruitPosts(api: HttpClient, teamId: string): Promise<RecruitPost[]> {
  return (await api.get<Page<RecruitPost>>(`/teams/${teamId}/posts`)).items;
}

export function saveRecruitPost(
  api: HttpClient,
  { id, teamId, ...fields }: RecruitPostKey & RecruitPostFields,
): Promise<RecruitPost> {
  return api.put(`/teams/${teamId}/posts/${id}`, fields);
}

export function closeRecruitPost(api: HttpClient, { id, teamId }: RecruitPostKey): Promise<void> {
  return api.delete(`/teams/${teamId}/posts/${id}`);
}
