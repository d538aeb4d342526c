export { GroupInfoScreen } from './screens/GroupInfoScreen';
