import {Switch, TextInput, View} from 'react-native';

export function createFakeServices() {
  return {
    deviceName: 'Test phone',
    secureStorage: {getItem: jest.fn(async () => null), setItem: jest.fn(), removeItem: jest.fn()},
    mediaPicker: {pickPhotos: jest.fn(), pickVideo: jest.fn()},
    imageResizer: {resizeImage: jest.fn(async uri => ({uri, byteSize: 1000}))},
    fileStore: {
      saveFile: jest.fn(),
      getFileUri: jest.fn(async name => `file:///${name}`),
      deleteFile: jest.fn(),
    },
    fileUploader: {uploadFile: jest.fn()},
    permissions: {
      checkNotificationPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
    },
    localNotifications: {
      showNotification: jest.fn(),
      cancelNotification: jest.fn(),
      cancelAllNotifications: jest.fn(),
      getLaunchUrl: jest.fn(async () => null),
      onPress: jest.fn(() => jest.fn()),
    },
    pushService: null,
    storeBilling: null,
    sellsTokensOnPaymentPage: false,
    pickDocument: jest.fn(),
    exportFile: jest.fn(),
    createVideoPoster: jest.fn(async () => 'file:///poster.jpg'),
    openPaymentPage: jest.fn(async () => {}),
    copyText: jest.fn(),
    shareLink: jest.fn(),
    setSystemColorScheme: jest.fn(),
    openAppSettings: jest.fn(),
    restartApp: jest.fn(),
    deleteExportedFiles: jest.fn(),
    CameraView: View,
    VideoPlayer: View,
    LessonPlayer: jest.fn(() => null),
    LinearGradient: View,
    Switch,
    StyledTextInput: TextInput,
  };
}
