import {useEventListener} from 'expo';
import {useVideoPlayer, VideoView} from 'expo-video';
import {useEffect, useRef} from 'react';

import type {LessonPlayerProps} from '../types';

export function LessonPlayer({
  uri,
  startSeconds,
  isSuspended,
  onProgress,
  onEnd,
  onError,
  style,
}: LessonPlayerProps) {
  const hasStartedRef = useRef(false);
  const player = useVideoPlayer(uri, newPlayer => {
    newPlayer.timeUpdateEventInterval = 1;
  });

  useEventListener(player, 'statusChange', ({status}) => {
    if (status === 'error') {
      onError();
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
  useEventListener(player, 'playToEnd', onEnd);

  useEffect(() => {
    if (isSuspended) {
      player.pause();
    }
  }, [isSuspended, player]);

  return (
    <VideoView player={player} nativeControls surfaceType="textureView" playsInline style={style} />
  );
}
