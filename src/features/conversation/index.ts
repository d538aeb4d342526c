export { GroupChatScreen } from './screens/GroupChatScreen';
