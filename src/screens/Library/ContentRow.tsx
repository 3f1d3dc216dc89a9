import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ContentResponse} from '../../api/generated';
import {formatContentSize} from '../../components/product/productLabels';
import {IconCircle} from '../../components/ui/IconCircle';
import {ProgressBar} from '../../components/ui/ProgressBar';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {joinDetails} from '../../utils/details';

interface ContentRowProps {
  content: ContentResponse;
  /** Undefined for a file. */
  lessonNumber?: number;
  hasAccess: boolean;
  isPlaying?: boolean;
  /** Set while the file is downloading. */
  downloadFraction?: number;
  disabled?: boolean;
  onPress: () => void;
}

function getContentState({content, hasAccess}: ContentRowProps) {
  if (content.byteSize === null) {
    return 'unprocessed';
  }
  if (!hasAccess) {
    return content.isPreview ? 'preview' : 'locked';
  }
  return content.isCompleted ? 'completed' : null;
}

export function ContentRow(props: ContentRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {content, lessonNumber, isPlaying, downloadFraction, disabled, onPress} = props;
  const {title, positionSec, durationSec} = content;
  const state = getContentState(props);
  const details = [formatContentSize(content), state && t(`library.contentStates.${state}`)];
  const playedFraction =
    durationSec && positionSec > 0 ? Math.min(positionSec / durationSec, 1) : undefined;
  const fraction = downloadFraction ?? playedFraction;

  function renderIcon() {
    if (state === 'locked') {
      return <IconCircle icon={Lock} />;
    }
    return state === 'completed' ? (
      <IconCircle icon={Check} tone="success" />
    ) : (
      <IconCircle icon={lessonNumber ? Play : Download} tone="accent" />
    );
  }

  return (
    <Touchable
      disabled={disabled || state === 'unprocessed'}
      onPress={onPress}
      style={tw`flex-row items-center gap-3 p-3`}>
      {renderIcon()}
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="bodyStrong" color={isPlaying ? 'accent' : 'text'}>
          {lessonNumber ? t('library.numberedLesson', {lessonNumber, title}) : title}
        </Text>
        <Text variant="secondary" color="muted">
          {joinDetails(...details)}
        </Text>
        {fraction !== undefined && (
          <ProgressBar label={t('library.progress')} fraction={fraction} />
        )}
      </View>
    </Touchable>
  );
}
