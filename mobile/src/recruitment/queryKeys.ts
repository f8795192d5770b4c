import type { FreeAgentQuery } from '@nearpost/domain';

export const recruitmentKeys = {
  requests: ['recruitment', 'requests'] as const,
  applicants: (teamId: string) => ['recruitment', 'applicants', teamId] as const,
  freeAgents: (teamId: string, query: FreeAgentQuery) =>
    ['recruitment', 'freeAgents', teamId, query] as const,
  sentOffers: (teamId: string) => ['recruitment', 'sentOffers', teamId] as const,
  offer: (offerId: string) => ['recruitment', 'offer', offerId] as const,
  posts: (teamId: string) => ['recruitment', 'posts', teamId] as const,
};
