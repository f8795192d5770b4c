import type { Notification, NotificationTarget } from './schemas';

const PATH_BUILDERS: Record<NotificationTarget, (refId: string) => string> = {
  match: (matchId) => `/matches/${matchId}`,
  match_chat: (matchId) => `/matches/${matchId}/chat`,
  match_formation: (matchId) => `/matches/${matchId}/formation`,
  team: (teamId) => `/teams/${teamId}`,
  team_applicants: (teamId) => `/teams/${teamId}/applicants`,
  team_offers: (teamId) => `/teams/${teamId}/offers`,
  offer: (offerId) => `/offers/${offerId}`,
};

/** Returns the deep link path of the screen that the notification opens. */
export function getNotificationPath({ target, refId }: Pick<Notification, 'target' | 'refId'>): string {
  return PATH_BUILDERS[target](refId);
}
