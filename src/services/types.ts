/** Device capabilities. An entry point passes one implementation of each to `App`. */
import type {JSXElementConstructor, ReactNode} from 'react';
import type {StyleProp, TextInputProps, ViewStyle} from 'react-native';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** `uris` is empty when the member cancels. */
export type PickResult = {status: 'picked'; uris: string[]} | {status: 'permissionDenied'};

export interface MediaPicker {
  /** Some Android pickers ignore `selectionLimit`, so the result can have more items. */
  pickPhotos(selectionLimit: number): Promise<PickResult>;
}

export interface LocalFile {
  uri: string;
  byteSize: number;
}

export interface ImageResizer {
  /** Returns a temporary upright JPEG. `quality` is 0 to 1. Rejects if `uri` is not an image. */
  resizeImage(uri: string, maxDimension: number, quality: number): Promise<LocalFile>;
}

/**
 * Files that survive a restart and a cleared cache. Callers keep the name and not the URI,
 * because iOS moves the app's directory on every update.
 */
export interface FileStore {
  saveFile(temporaryUri: string, fileName: string): Promise<void>;
  getFileUri(fileName: string): Promise<string>;
  deleteFile(fileName: string): Promise<void>;
}

export interface UploadRequest {
  fileUri: string;
  uploadUrl: string;
  contentType: string;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface FileUploader {
  /** Streams the file as the body of a PUT. Rejects unless the response is successful. */
  uploadFile(request: UploadRequest): Promise<void>;
}

export interface LinearGradientProps {
  /** From top to bottom. */
  colors: string[];
  style?: StyleProp<ViewStyle>;
}

export interface StyledTextInputProps extends TextInputProps {
  value: string;
  /** `value` as styled spans. */
  children: ReactNode;
}

export interface Services {
  deviceName: string;
  secureStorage: SecureStorage;
  mediaPicker: MediaPicker;
  imageResizer: ImageResizer;
  fileStore: FileStore;
  fileUploader: FileUploader;
  /** Null where the platform has no settings page for the app. */
  openAppSettings: (() => Promise<void>) | null;
  LinearGradient: JSXElementConstructor<LinearGradientProps>;
  StyledTextInput: JSXElementConstructor<StyledTextInputProps>;
}
