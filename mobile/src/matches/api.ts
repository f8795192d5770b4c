import type {
  ActivityItem,
  Application,
  ApplicationUpdate,
  InvitationUpdate,
  MatchDetail,
  MatchInvitation,
  MatchPeriodQuery,
  MatchUpdate,
  NewApplication,
  NewInvitation,
  NewSlot,
  Page,
} from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

export function fetchMatch(api: HttpClient, matchId: string): Promise<MatchDetail> {
  return api.get(`/matches/${encodeURIComponent(matchId)}`);
}

export function fetchActivity(api: HttpClient, params: MatchPeriodQuery): Promise<Page<ActivityItem>> {
  return api.get('/users/me/activity', { params });
}

export function updateMatch(api: HttpClient, matchId: string, update: MatchUpdate): Promise<MatchDetail> {
  return api.patch(`/matches/${matchId}`, update);
}

export function addSlot(api: HttpClient, matchId: string, slot: NewSlot): Promise<MatchDetail> {
  return api.post(`/matches/${matchId}/slots`, slot);
}

export function removeSlot(api: HttpClient, matchId: string, slotId: string): Promise<void> {
  return api.delete(`/matches/${matchId}/slots/${slotId}`);
}

export function createApplication(api: HttpClient, application: NewApplication): Promise<Application> {
  return api.post('/applications', application);
}

export function updateApplication(
  api: HttpClient,
  applicationId: string,
  update: ApplicationUpdate,
): Promise<Application> {
  return api.patch(`/applications/${applicationId}`, update);
}

export function createInvitation(api: HttpClient, invitation: NewInvitation): Promise<MatchInvitation> {
  return api.post('/match-invitations', invitation);
}

export function updateInvitation(
  api: HttpClient,
  invitationId: string,
  update: InvitationUpdate,
): Promise<MatchInvitation> {
  return api.patch(`/match-invitations/${invitationId}`, update);
}
