export { LocationSettingRow } from './components/LocationSettingRow';
export { LocationConsentScreen } from './screens/LocationConsentScreen';
export { startLocationReporting } from './services/locationReporting';
