import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

import type {CameraViewProps} from '../../src/services/types';
import {captureFrame} from './videos';

const PREVIEW_STYLE = {width: '100%', height: '100%', objectFit: 'cover'} as const;

export function stopStream(stream: MediaStream | void): void {
  stream?.getTracks().forEach(track => track.stop());
}

export function CameraView({ref, mode, facing, onReady, onError, style}: CameraViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current!;
    const streamPromise = navigator.mediaDevices
      .getUserMedia({
        video: {facingMode: facing === 'front' ? 'user' : 'environment'},
        audio: mode === 'video',
      })
      .then(stream => (video.srcObject = stream))
      .catch(() => handleError());
    return () => {
      streamPromise.then(stopStream);
    };
  }, [facing, mode]);

  useImperativeHandle(ref, () => ({
    takePhoto: () => captureFrame(videoRef.current!),
    async recordVideo(maxSeconds) {
      const recorder = new MediaRecorder(videoRef.current!.srcObject as MediaStream);
      recorderRef.current = recorder;
      const startTime = Date.now();
      const timeoutId = setTimeout(() => recorder.stop(), maxSeconds * 1000);
      recorder.start();
      const {data} = await new Promise<BlobEvent>(resolve => (recorder.ondataavailable = resolve));
      clearTimeout(timeoutId);
      return {
        uri: URL.createObjectURL(data),
        byteSize: data.size,
        durationSeconds: (Date.now() - startTime) / 1000,
      };
    },
    stopRecording: async () => recorderRef.current?.stop(),
  }));

  return (
    <View style={style}>
      <video ref={videoRef} autoPlay muted playsInline onPlaying={onReady} style={PREVIEW_STYLE} />
    </View>
  );
}
