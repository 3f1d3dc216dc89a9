import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useTranslation} from 'react-i18next';

import type {PostResponse} from '../../api/generated';
import {Notice} from '../ui/Notice';
import {useProcessingUpdates} from './useProcessingUpdates';

/** Tells the author why nobody else can see `post`. */
export function PostStatusNotice({post}: {post: PostResponse}) {
  const {t} = useTranslation();
  useProcessingUpdates(post);

  switch (post.status) {
    case 'processing':
      return (
        <Notice
          tone="accent"
          icon={Hourglass}
          title={t('post.processingTitle')}
          message={t('post.processingMessage')}
        />
      );
    case 'hidden':
      return (
        <Notice
          tone="warning"
          icon={EyeOff}
          title={t('post.underReviewTitle')}
          message={t('post.underReviewMessage')}
        />
      );
    case 'failed': {
      const failureCode =
        post.media.find(item => item.failureCode)?.failureCode ?? 'internal_error';
      return (
        <Notice
          tone="danger"
          icon={CircleAlert}
          title={t('post.failedTitle')}
          message={t(`errors.${failureCode}`)}
        />
      );
    }
    default:
      return null;
  }
}
