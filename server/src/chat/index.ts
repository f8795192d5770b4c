export { createChatRouter } from './routes';
