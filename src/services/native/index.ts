import {reloadAppAsync} from 'expo';
import {setStringAsync} from 'expo-clipboard';
import {Appearance, Linking, Platform, Switch} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import Share from 'react-native-share';

import type {Services} from '../types';
import {CameraView} from './CameraView';
import {deleteExportedFiles, exportFile, pickDocument} from './documents';
import {fileStore} from './fileStore';
import {fileUploader} from './fileUploader';
import {imageResizer} from './imageResizer';
import {LessonPlayer} from './LessonPlayer';
import {localNotifications} from './localNotifications';
import {mediaPicker} from './mediaPicker';
import {permissions} from './permissions';
import {secureStorage} from './secureStorage';
import {StyledTextInput} from './StyledTextInput';
import {VideoPlayer} from './VideoPlayer';
import {createVideoPoster} from './videoPoster';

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
  permissions,
  localNotifications,
  pushService: null,
  storeBilling: null,
  sellsTokensOnPaymentPage: false,
  pickDocument,
  exportFile,
  createVideoPoster,
  openPaymentPage: url => Linking.openURL(url),
  copyText: setStringAsync,
  shareLink: (message, url) => Share.open({message: `${message} ${url}`, failOnCancel: false}),
  setSystemColorScheme: scheme =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  openAppSettings: () => Linking.openSettings(),
  restartApp: () => reloadAppAsync(),
  deleteExportedFiles,
  CameraView,
  VideoPlayer,
  LessonPlayer,
  LinearGradient,
  Switch,
  StyledTextInput,
};
