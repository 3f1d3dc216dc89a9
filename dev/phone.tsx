/** Entry point of debug phone builds. */
import 'expo';

import {AppRegistry} from 'react-native';

import {name as appName} from '../app.json';
import {nativeServices} from '../src/services/native';
import {DevApp} from './DevApp';

const API_BASE_URL = 'http://localhost:8000';

function DebugApp() {
  return <DevApp apiBaseUrl={API_BASE_URL} services={nativeServices} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
