export { DisplayNameScreen } from './screens/DisplayNameScreen';
export { MyDevicesScreen } from './screens/MyDevicesScreen';
export { SettingsScreen } from './screens/SettingsScreen';
