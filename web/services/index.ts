import AsyncStorage from '@react-native-async-storage/async-storage';

import {LessonPlayer} from '../../src/services/native/LessonPlayer';
import {VideoPlayer} from '../../src/services/native/VideoPlayer';
import type {Services} from '../../src/services/types';
import {CameraView} from './CameraView';
import {exportFile, pickDocument} from './documents';
import {fileStore} from './fileStore';
import {fileUploader} from './fileUploader';
import {imageResizer} from './imageResizer';
import {LinearGradient} from './LinearGradient';
import {localNotifications} from './localNotifications';
import {mediaPicker} from './mediaPicker';
import {permissions} from './permissions';
import {shareLink} from './sharing';
import {StyledTextInput} from './StyledTextInput';
import {Switch} from './Switch';
import {createVideoPoster} from './videos';

export const browserServices: Services = {
  deviceName: 'Web browser',
  // A browser has no keychain; this is localStorage.
  secureStorage: AsyncStorage,
  mediaPicker,
  imageResizer,
  fileStore,
  fileUploader,
  permissions,
  localNotifications,
  pushService: null,
  storeBilling: null,
  sellsTokensOnPaymentPage: true,
  pickDocument,
  exportFile,
  createVideoPoster,
  openPaymentPage: async url =>
    location.assign(`${url}?${new URLSearchParams({origin: location.origin})}`),
  copyText: text => navigator.clipboard.writeText(text),
  shareLink,
  setSystemColorScheme: null,
  openAppSettings: null,
  restartApp: null,
  deleteExportedFiles: null,
  CameraView,
  VideoPlayer,
  LessonPlayer,
  LinearGradient,
  Switch,
  StyledTextInput,
};
