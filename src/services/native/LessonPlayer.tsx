import {useEventListener} from 'expo';
import {useVideoPlayer, VideoView} from 'expo-video';
import {useEffect, useRef} from 'react';

import type {LessonPlayerProps} from '../types';

export function LessonPlayer({
  uri,
  startSeconds,
  isSuspended,
  onProgress,
  onPause,
  onEnd,
  onError,
  style,
}: LessonPlayerProps) {
  const viewRef = useRef<VideoView>(null);
  const isFullscreenRef = useRef(false);
  const hasStartedRef = useRef(false);
  const player = useVideoPlayer(uri, newPlayer => {
    newPlayer.timeUpdateEventInterval = 1;
  });

  /** `callback` unmounts the player, and Android's fullscreen activity would stay open without it. */
  async function exitFullscreenBefore(callback: () => void) {
    if (isFullscreenRef.current) {
      await viewRef.current?.exitFullscreen();
    }
    callback();
  }

  useEventListener(player, 'statusChange', ({status}) => {
    if (status === 'error') {
      exitFullscreenBefore(onError);
    } else if (status === 'readyToPlay' && !hasStartedRef.current) {
      hasStartedRef.current = true;
      player.currentTime = startSeconds;
      if (!isSuspended) {
        player.play();
      }
    }
  });
  useEventListener(player, 'timeUpdate', ({currentTime}) => {
    if (player.playing) {
      onProgress(currentTime);
    }
  });
  useEventListener(player, 'playingChange', ({isPlaying}) => !isPlaying && onPause());
  useEventListener(player, 'playToEnd', () => exitFullscreenBefore(onEnd));

  useEffect(() => {
    if (isSuspended) {
      player.pause();
    }
  }, [isSuspended, player]);

  return (
    <VideoView
      ref={viewRef}
      onFullscreenEnter={() => (isFullscreenRef.current = true)}
      onFullscreenExit={() => (isFullscreenRef.current = false)}
      player={player}
      nativeControls
      surfaceType="textureView"
      playsInline
      style={style}
    />
  );
}
