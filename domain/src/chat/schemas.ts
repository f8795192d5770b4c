import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema, type Page, pageQuerySchema } from '../common';
import type { UserSummary } from '../users';

export const MAX_MESSAGE_LENGTH = 1000;

export type ChatMessage = {
  id: string;
  matchId: string;
  senderId: string;
  sender: Pick<UserSummary, 'id' | 'nickname' | 'avatarUrl'>;
  body: string;
  /** Strictly increases within a match. */
  sentAt: string;
};

export const chatRoomRequestSchema = z.object({ matchId: idSchema });
export type ChatRoomRequest = z.infer<typeof chatRoomRequestSchema>;

export const messageBodySchema = createTextSchema({
  maxLength: MAX_MESSAGE_LENGTH,
  requiredMessage: 'Write a message first.',
  isMultiline: true,
});

/** The client generates `id`, so that a resend stores no duplicate. */
export const newChatMessageSchema = chatRoomRequestSchema.extend({ id: idSchema, body: messageBodySchema });
export type NewChatMessage = z.infer<typeof newChatMessageSchema>;

export const chatMessageQuerySchema = pageQuerySchema.extend({
  afterSentAt: instantSchema.optional(),
  beforeSentAt: instantSchema.optional(),
  order: z.enum(['asc', 'desc']).optional(),
});
export type ChatMessageQuery = z.infer<typeof chatMessageQuerySchema>;

export type ChatMessagePage = Page<ChatMessage> & {
  /**
   * Changes when a message is deleted, or when the reader blocks or unblocks a player.
   * A client discards the messages that it cached under another revision.
   */
  revision: string;
};
