export { ChatRoomScreen } from './screens/ChatRoomScreen';
