export const ChatRoomScreen = (_props: object): null => null;
