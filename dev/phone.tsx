/** Entry point of debug phone builds. */
import 'expo';

import {AppRegistry} from 'react-native';

import {name as appName} from '../app.json';
import {nativeServices} from '../src/services/native';
import {DevApp} from './DevApp';

function DebugApp() {
  return <DevApp services={nativeServices} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
