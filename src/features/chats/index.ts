export { ChatsScreen } from './screens/ChatsScreen';
