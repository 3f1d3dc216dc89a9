/** Device capabilities. An entry point passes one implementation of each to `App`. */
import type {JSXElementConstructor, ReactNode, Ref} from 'react';
import type {StyleProp, SwitchProps, TextInput, TextInputProps, ViewStyle} from 'react-native';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** `items` is empty when the member cancels. */
export type PickResult<Item> = {status: 'picked'; items: Item[]} | {status: 'permissionDenied'};

export interface MediaPicker {
  /** Returns URIs. Some Android pickers ignore `selectionLimit`, so there can be more. */
  pickPhotos(selectionLimit: number): Promise<PickResult<string>>;
  pickVideo(): Promise<PickResult<LocalVideo>>;
}

export interface LocalFile {
  uri: string;
  byteSize: number;
}

export interface LocalVideo extends LocalFile {
  durationSeconds: number;
}

export interface LocalDocument extends LocalFile {
  name: string;
}

export interface ExportRequest {
  url: string;
  fileName: string;
  onProgress?: (fraction: number) => void;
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
  /** From top to bottom, unless `useAngle` is set. */
  colors: string[];
  useAngle?: boolean;
  /** In degrees, as in CSS. */
  angle?: number;
  style?: StyleProp<ViewStyle>;
}

export interface StyledTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  /** `value` as styled spans. */
  children: ReactNode;
}

/** The player starts when it mounts, and loops. */
export interface VideoPlayerProps {
  uri: string;
  isMuted: boolean;
  hasControls: boolean;
  style: StyleProp<ViewStyle>;
}

/** The player starts at `startSeconds` when it mounts, with sound and controls. */
export interface LessonPlayerProps {
  uri: string;
  startSeconds: number;
  /** Pauses the player, as the background does. The member resumes it. */
  isSuspended: boolean;
  onProgress: (positionSeconds: number) => void;
  onPause: () => void;
  onEnd: () => void;
  onError: () => void;
  style: StyleProp<ViewStyle>;
}

export type CameraMode = 'photo' | 'video';

export interface CameraHandle {
  /** Returns the URI of a temporary file. */
  takePhoto(): Promise<string>;
  /** Resolves after `stopRecording` or `maxSeconds`. */
  recordVideo(maxSeconds: number): Promise<LocalVideo>;
  stopRecording(): Promise<void>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  mode: CameraMode;
  facing: 'front' | 'back';
  onReady: () => void;
  onError: () => void;
  style: StyleProp<ViewStyle>;
}

export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  checkNotificationPermission(): Promise<PermissionStatus>;
  requestPermission(name: 'camera' | 'microphone' | 'notifications'): Promise<PermissionStatus>;
}

type Unsubscribe = () => void;

export interface LocalNotifications {
  /** Replaces a notification with the same `id`. `url` is the deep link that a press opens. */
  showNotification(notification: {
    id: string;
    title: string;
    body: string;
    url: string;
  }): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Returns the `url` of the notification that started the app. */
  getLaunchUrl(): Promise<string | null>;
  onPress(handler: (url: string) => void): Unsubscribe;
}

export interface PushService {
  /** Tells the vendor to deliver the messages for `token`, which the server issued, to this device. */
  register(token: string): Promise<void>;
  onMessage(handler: (payload: unknown) => void): Unsubscribe;
}

export interface StorePurchase {
  packId: string;
  /** For Google Play, the purchase token. */
  transactionId: string;
}

export interface StoreBilling {
  store: 'app_store' | 'google_play';
  listPacks(packIds: string[]): Promise<{id: string; localizedPrice: string}[]>;
  /**
   * Passes `userId` as `appAccountToken` or `obfuscatedAccountId`, and leaves the purchase unfinished.
   * Rejects if it fails.
   */
  purchasePack(packId: string, userId: string): Promise<'purchased' | 'pending' | 'cancelled'>;
  /** A pending purchase may be absent until it is paid. */
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Must also resolve for a Google Play purchase that the server has already consumed. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
}

export interface Services {
  deviceName: string;
  secureStorage: SecureStorage;
  mediaPicker: MediaPicker;
  imageResizer: ImageResizer;
  fileStore: FileStore;
  fileUploader: FileUploader;
  permissions: Permissions;
  localNotifications: LocalNotifications;
  /** Null in a build without a push vendor. */
  pushService: PushService | null;
  /** Null in a build without store billing. */
  storeBilling: StoreBilling | null;
  /** False on phones, whose stores allow only their own billing for tokens. */
  sellsTokensOnPaymentPage: boolean;
  /** Resolves to undefined when the member cancels. */
  pickDocument: () => Promise<LocalDocument | undefined>;
  /** Downloads a file, and lets the member save it or open it in another app. */
  exportFile: (request: ExportRequest) => Promise<void>;
  /** Returns the URI of a temporary JPEG. */
  createVideoPoster: (videoUri: string) => Promise<string>;
  /** Opens the server's payment page outside the app. The page links back to the order. */
  openPaymentPage: (url: string) => Promise<unknown>;
  copyText: (text: string) => Promise<unknown>;
  shareLink: (message: string, url: string) => Promise<unknown>;
  /** Null where the platform has no system interface to theme. */
  setSystemColorScheme: ((scheme: 'system' | 'light' | 'dark') => void) | null;
  /** Null where the platform has no settings page for the app. */
  openAppSettings: (() => Promise<void>) | null;
  /** Null where the layout direction changes without a restart. */
  restartApp: (() => Promise<void>) | null;
  /** Null where `exportFile` leaves no copy in the app's own storage. */
  deleteExportedFiles: (() => Promise<void>) | null;
  CameraView: JSXElementConstructor<CameraViewProps>;
  VideoPlayer: JSXElementConstructor<VideoPlayerProps>;
  LessonPlayer: JSXElementConstructor<LessonPlayerProps>;
  Switch: JSXElementConstructor<SwitchProps>;
  LinearGradient: JSXElementConstructor<LinearGradientProps>;
  StyledTextInput: JSXElementConstructor<StyledTextInputProps>;
}
