import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import type {VideoResponse} from '../../api/generated';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {toggleMuted, usePlaybackStore} from '../../stores/playbackStore';
import {formatDuration} from '../../utils/dates';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {OverlayLabel} from '../ui/OverlayLabel';

/** Covers a poster. The player exists only while it plays, so a list holds at most one. */
export function InlineVideo({video, canPlay}: {video: VideoResponse; canPlay: boolean}) {
  const {tw} = useTheme();
  const {VideoPlayer} = useServices();
  const isMuted = usePlaybackStore(state => state.isMuted);
  const isScreenVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();

  return (
    <View style={tw`pointer-events-none absolute inset-0 items-center justify-center`}>
      {canPlay && isScreenVisible && !isMotionReduced ? (
        <VideoPlayer uri={video.url} isMuted={isMuted} hasControls={false} style={tw`size-full`} />
      ) : (
        <View style={tw`size-14 items-center justify-center rounded-full bg-scrim`}>
          <Icon icon={Play} size={24} color="onScrim" isFilled />
        </View>
      )}
      <OverlayLabel text={formatDuration(video.durationSec)} style={tw`end-3 top-3`} />
    </View>
  );
}

export function MuteButton() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isMuted = usePlaybackStore(state => state.isMuted);

  return useReducedMotion() ? null : (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      variant="overlay"
      label={t(isMuted ? 'post.unmute' : 'post.mute')}
      onPress={toggleMuted}
      style={tw`absolute bottom-1 end-1`}
    />
  );
}
