import {stat} from '@dr.pogodin/react-native-fs';
import {useKeepAwake} from 'expo-keep-awake';
import {useImperativeHandle, useMemo, useRef} from 'react';
import {Camera, type Recorder, usePhotoOutput, useVideoOutput} from 'react-native-vision-camera';

import type {CameraViewProps} from '../types';
import {convertPathToUri} from './filePaths';

// Three minutes at this rate stay under the upload limit.
const VIDEO_BITS_PER_SECOND = 7_000_000;

export function CameraView({ref, mode, facing, onReady, onError, style}: CameraViewProps) {
  useKeepAwake();
  const photoOutput = usePhotoOutput();
  const videoOutput = useVideoOutput({
    enableAudio: mode === 'video',
    fileType: 'mp4',
    targetBitRate: VIDEO_BITS_PER_SECOND,
  });
  const outputs = useMemo(
    () => [mode === 'photo' ? photoOutput : videoOutput],
    [mode, photoOutput, videoOutput],
  );
  const recorderRef = useRef<Recorder>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile({}, {});
      return convertPathToUri(filePath);
    },
    async recordVideo(maxSeconds) {
      const recorder = await videoOutput.createRecorder({maxDuration: maxSeconds});
      recorderRef.current = recorder;
      const startTime = Date.now();
      const filePath = await new Promise<string>((resolve, reject) =>
        recorder.startRecording(resolve, reject).catch(reject),
      );
      const durationSeconds = Math.min(maxSeconds, (Date.now() - startTime) / 1000);
      return {
        uri: convertPathToUri(filePath),
        byteSize: (await stat(filePath)).size,
        durationSeconds,
      };
    },
    async stopRecording() {
      await recorderRef.current?.stopRecording();
    },
  }));

  return (
    <Camera
      isActive
      device={facing}
      outputs={outputs}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
      style={style}
    />
  );
}
