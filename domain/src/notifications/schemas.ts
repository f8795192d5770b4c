export const NOTIFICATION_KINDS = [
  'match_request',
  'approval',
  'offer',
  'team_application',
  'chat',
  'rejection',
  'cancellation',
  'match_update',
  'withdrawal',
  'slot_available',
  'match_invitation',
  'offer_response',
  'formation_update',
  'match_result',
  'team_update',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** The screen that a notification opens. Its prefix names the resource that `refId` identifies. */
export type NotificationTarget =
  'match' | 'match_chat' | 'match_formation' | 'team' | 'team_applicants' | 'team_offers' | 'offer';

export type Notification = {
  id: string;
  userId: string;
  kind: NotificationKind;
  target: NotificationTarget;
  refId: string;
  title: string;
  body: string;
  read: boolean;
  createdAt: string;
};

export type UnreadNotificationCount = { unreadCount: number };
