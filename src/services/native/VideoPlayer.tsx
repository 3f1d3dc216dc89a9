import {useVideoPlayer, VideoView} from 'expo-video';
import {useEffect} from 'react';

import type {VideoPlayerProps} from '../types';

export function VideoPlayer({uri, isMuted, hasControls, style}: VideoPlayerProps) {
  const player = useVideoPlayer(uri);

  useEffect(() => {
    player.muted = isMuted;
    // The iOS default stops other apps' audio even for a muted video.
    player.audioMixingMode = 'auto';
    player.loop = true;
    player.play();
  }, [isMuted, player]);

  return (
    <VideoView
      player={player}
      nativeControls={hasControls}
      contentFit={hasControls ? 'contain' : 'cover'}
      // Unlike Android's default surface, a texture follows clipping and screen transitions.
      surfaceType="textureView"
      playsInline
      style={style}
    />
  );
}
