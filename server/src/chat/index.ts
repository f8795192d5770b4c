export { eraseUserMessages, removeMessage } from './queries';
export { createChatRouter } from './routes';
export { authorizeChatAccess, getReadableMessage, listChatUserIds, sendMessage } from './service';
