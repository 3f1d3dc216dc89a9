import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '../../api/errors';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Notice} from '../../components/ui/Notice';
import {ProgressBar} from '../../components/ui/ProgressBar';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {MediaRejectedError} from './publishDraft';
import type {PublishState} from './usePublishing';

interface PublishStatusProps {
  state: PublishState;
  mediaCount: number;
  hasVideo: boolean;
  canRetry: boolean;
  onRetry: () => void;
}

export function PublishStatus({
  state,
  mediaCount,
  hasVideo,
  canRetry,
  onRetry,
}: PublishStatusProps) {
  const {t} = useTranslation();

  switch (state.stage) {
    case 'uploading':
      return (
        <ProgressCard
          label={
            hasVideo
              ? t('composer.uploadingVideo')
              : t('composer.uploading', {position: state.mediaIndex + 1, total: mediaCount})
          }
          fraction={(state.mediaIndex + state.fileFraction) / mediaCount}
        />
      );
    case 'finishing':
      return <ProgressCard label={t('composer.finishing')} fraction={1} />;
    case 'failed':
      return (
        <Notice
          tone="danger"
          icon={CircleAlert}
          title={
            state.error instanceof MediaRejectedError && !hasVideo
              ? t('composer.photoFailedTitle', {position: state.error.mediaIndex + 1})
              : t('composer.failedTitle')
          }
          message={t('composer.failedMessage', {reason: getErrorMessage(state.error)})}
          action={
            <Button isCompact label={t('common.retry')} disabled={!canRetry} onPress={onRetry} />
          }
        />
      );
    default:
      return null;
  }
}

function ProgressCard({label, fraction}: {label: string; fraction: number}) {
  const {t} = useTranslation();
  const {tw} = useTheme();

  return (
    <Card style={tw`gap-2.5 p-4`}>
      <View style={tw`flex-row justify-between gap-2`}>
        <Text variant="secondaryStrong" style={tw`shrink`}>
          {label}
        </Text>
        <Text variant="secondary" color="muted">
          {t('common.percentage', {value: Math.round(fraction * 100)})}
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </Card>
  );
}
