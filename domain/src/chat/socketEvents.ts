import type { ErrorBody } from '../common';
import type { Notification } from '../notifications';
import type { ChatMessage, ChatRoomRequest, NewChatMessage } from './schemas';

type Acknowledge<Result> = (response: Result | ErrorBody) => void;

export type ClientSocketEvents = {
  'match:join'(request: ChatRoomRequest, acknowledge: Acknowledge<ChatRoomRequest>): void;
  'match:leave'(request: ChatRoomRequest): void;
  'message:send'(message: NewChatMessage, acknowledge: Acknowledge<ChatMessage>): void;
};

export type ServerSocketEvents = {
  'message:new'(message: ChatMessage): void;
  /** At least one message of the room was deleted. */
  'message:removed'(room: ChatRoomRequest): void;
  /** The user lost access, and the socket is no longer in the room. */
  'match:evicted'(room: ChatRoomRequest): void;
  'notification:new'(notification: Notification): void;
};
