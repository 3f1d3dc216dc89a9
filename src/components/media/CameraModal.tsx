import {useMutation} from '@tanstack/react-query';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_VIDEO_SECONDS} from '../../config/limits';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useCountdown} from '../../hooks/useCountdown';
import type {CameraHandle, CameraMode, CameraViewProps, LocalVideo} from '../../services/types';
import {showToast} from '../../stores/toastStore';
import {formatDuration} from '../../utils/dates';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

const SHUTTER_BY_STATE = {
  photo: {labelKey: 'composer.takePhoto', classes: 'size-15 rounded-full bg-onScrim'},
  video: {labelKey: 'composer.startRecording', classes: 'size-15 rounded-full bg-badge'},
  recording: {labelKey: 'composer.stopRecording', classes: 'size-8 rounded-lg bg-badge'},
} as const;

interface CameraModalProps {
  mode: CameraMode;
  onPhoto: (uri: string) => void;
  onVideo?: (video: LocalVideo) => void;
  onClose: () => void;
}

export function CameraModal({mode, onPhoto, onVideo, onClose}: CameraModalProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {CameraView} = useServices();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraViewProps['facing']>('back');
  const [isReady, setIsReady] = useState(false);

  function handleCameraError() {
    onClose();
    showToast(t('composer.cameraFailed'));
  }

  const captureMutation = useMutation({
    meta: {hasInlineError: true},
    mutationFn: async (camera: CameraHandle) =>
      mode === 'photo'
        ? onPhoto(await camera.takePhoto())
        : onVideo?.(await camera.recordVideo(MAX_VIDEO_SECONDS)),
    onSuccess: onClose,
    onError: handleCameraError,
  });
  const isRecording = mode === 'video' && captureMutation.isPending;
  const shutter = SHUTTER_BY_STATE[isRecording ? 'recording' : mode];

  const startCapture = () => cameraRef.current && captureMutation.mutate(cameraRef.current);
  const stopRecording = () => cameraRef.current?.stopRecording();
  // Closing during a recording keeps what has been recorded.
  const closeCamera = isRecording ? stopRecording : onClose;

  return (
    <Modal animationType="slide" onRequestClose={closeCamera}>
      <StatusBar barStyle="light-content" />
      <View style={[tw`flex-1 bg-black`, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
        <View style={tw`h-14 items-center justify-center`}>{isRecording && <RemainingTime />}</View>
        <CameraView
          ref={cameraRef}
          mode={mode}
          facing={facing}
          onReady={() => setIsReady(true)}
          onError={handleCameraError}
          style={tw`flex-1 overflow-hidden rounded-2xl`}
        />
        <View style={tw`flex-row items-center justify-around py-6`}>
          <IconButton
            icon={X}
            variant="largeOverlay"
            label={t('common.close')}
            onPress={closeCamera}
          />
          <Touchable
            aria-label={t(shutter.labelKey)}
            disabled={!isReady || (mode === 'photo' && captureMutation.isPending)}
            onPress={isRecording ? stopRecording : startCapture}
            style={tw`size-19 items-center justify-center rounded-full border-4 border-onScrim`}>
            <View style={tw.style(shutter.classes)} />
          </Touchable>
          <IconButton
            icon={SwitchCamera}
            variant="largeOverlay"
            label={t('composer.switchCamera')}
            disabled={captureMutation.isPending}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </View>
      </View>
    </Modal>
  );
}

function RemainingTime() {
  const {t} = useTranslation();
  const {remainingSeconds} = useCountdown(MAX_VIDEO_SECONDS);
  return (
    <Text variant="bodyStrong" color="onScrim">
      {t('composer.remainingTime', {time: formatDuration(remainingSeconds)})}
    </Text>
  );
}
