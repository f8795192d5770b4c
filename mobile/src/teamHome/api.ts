import type { NewTeam, TeamDetail, TeamUpdate } from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';
import { uploadImage } from '@/images';
import type { PickedImage } from '@/services';

export type LogoChange = PickedImage | 'removed' | 'unchanged';

export function createTeam(api: HttpClient, team: NewTeam): Promise<TeamDetail> {
  return api.post('/teams', team);
}

export function updateTeam(api: HttpClient, teamId: string, update: TeamUpdate): Promise<TeamDetail> {
  return api.patch(`/teams/${teamId}`, update);
}

export async function saveTeamLogo(api: HttpClient, teamId: string, change: LogoChange): Promise<void> {
  if (change === 'unchanged') return;
  const path = `/teams/${teamId}/logo`;
  await (change === 'removed' ? api.delete(path) : uploadImage(api, path, change));
}

export function removeTeamMember(api: HttpClient, teamId: string, userId: string): Promise<void> {
  return api.delete(`/teams/${teamId}/members/${userId}`);
}

export function transferLeadership(api: HttpClient, teamId: string, userId: string): Promise<TeamDetail> {
  return api.put(`/teams/${teamId}/leader`, { userId });
}

export function disbandTeam(api: HttpClient, teamId: string): Promise<void> {
  return api.delete(`/teams/${teamId}`);
}
