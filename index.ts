// Hermes has no `crypto`, which uuid reads when it loads.
import 'react-native-get-random-values';
import './global.css';
import '@core/i18n';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { getPhoneConfig } from '@config/phoneConfig';
import { App } from '@core/App';
import { getServices } from '@core/services';
import { createSocketPushGateway } from '@features/notifications';
import { createNativePlatform } from '@platform/native';

import { name as appName } from './app.json';

const platform = createNativePlatform(createSocketPushGateway);
const config = getPhoneConfig();

// Android can run this file without an activity, so the services do not wait for a React root.
getServices(platform, config);

AppRegistry.registerComponent(appName, () => () => createElement(App, { platform, config }));
