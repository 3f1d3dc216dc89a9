/** Entry point of release phone builds. */
import 'expo';

import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {nativeServices} from './src/services/native';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_BASE_URL;
if (!apiBaseUrl) {
  throw new Error('EXPO_PUBLIC_API_BASE_URL must be set when a release bundle is built');
}

function ReleaseApp() {
  return <App apiBaseUrl={apiBaseUrl} services={nativeServices} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
