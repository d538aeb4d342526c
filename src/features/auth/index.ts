export { InvitationLinkListener } from './components/InvitationLinkListener';
export { CodeEntryScreen } from './screens/CodeEntryScreen';
export { ServerAddressScreen } from './screens/ServerAddressScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
