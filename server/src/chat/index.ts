export { eraseUserMessages, removeMessage } from './queries';
export { createChatRouter } from './routes';
export { authorizeChatAccess, getReadableMessage, hasChatAccess, sendMessage } from './service';
