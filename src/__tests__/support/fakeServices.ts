import {TextInput, View} from 'react-native';

export function createFakeServices() {
  return {
    deviceName: 'Test phone',
    secureStorage: {getItem: jest.fn(async () => null), setItem: jest.fn(), removeItem: jest.fn()},
    mediaPicker: {pickPhotos: jest.fn()},
    imageResizer: {resizeImage: jest.fn(async uri => ({uri, byteSize: 1000}))},
    fileStore: {
      saveFile: jest.fn(),
      getFileUri: jest.fn(async name => `file:///${name}`),
      deleteFile: jest.fn(),
    },
    fileUploader: {uploadFile: jest.fn()},
    openAppSettings: jest.fn(),
    LinearGradient: View,
    StyledTextInput: TextInput,
  };
}
