import {Linking, Platform} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import type {Services} from '../types';
import {fileStore} from './fileStore';
import {fileUploader} from './fileUploader';
import {imageResizer} from './imageResizer';
import {mediaPicker} from './mediaPicker';
import {secureStorage} from './secureStorage';
import {StyledTextInput} from './StyledTextInput';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const nativeServices: Services = {
  deviceName: getDeviceName(),
  secureStorage,
  mediaPicker,
  imageResizer,
  fileStore,
  fileUploader,
  openAppSettings: () => Linking.openSettings(),
  LinearGradient,
  StyledTextInput,
};
