import type {QueryKey, UseQueryOptions} from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useTranslation} from 'react-i18next';

import {ModerationNotice} from '../moderation/ModerationNotice';
import {Notice} from '../ui/Notice';
import {type Publishable, useProcessingUpdates} from './useProcessingUpdates';

interface PostStatusNoticeProps<Item, Failure, Key extends QueryKey> {
  post: Item;
  /** Loads `post` again. */
  queryOptions: UseQueryOptions<Item, Failure, Item, Key>;
}

/** Tells the author why nobody else can see `post`. */
export function PostStatusNotice<Item extends Publishable, Failure, Key extends QueryKey>({
  post,
  queryOptions,
}: PostStatusNoticeProps<Item, Failure, Key>) {
  const {t} = useTranslation();
  useProcessingUpdates(post, queryOptions);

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
      return <ModerationNotice state={post.moderationState === 'hidden' ? 'hidden' : 'held'} />;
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
