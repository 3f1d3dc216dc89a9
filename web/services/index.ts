import AsyncStorage from '@react-native-async-storage/async-storage';

import type {Services} from '../../src/services/types';
import {fileStore} from './fileStore';
import {fileUploader} from './fileUploader';
import {imageResizer} from './imageResizer';
import {LinearGradient} from './LinearGradient';
import {mediaPicker} from './mediaPicker';
import {StyledTextInput} from './StyledTextInput';

export const browserServices: Services = {
  deviceName: 'Web browser',
  // A browser has no keychain; this is localStorage.
  secureStorage: AsyncStorage,
  mediaPicker,
  imageResizer,
  fileStore,
  fileUploader,
  openAppSettings: null,
  LinearGradient,
  StyledTextInput,
};
