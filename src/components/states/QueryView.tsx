import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode, getErrorMessage, isAccessDenied} from '../../api/errors';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Button} from '../ui/Button';
import {EmptyState} from './EmptyState';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'error'> & {refetch: () => unknown};
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Returns what QueryView would show, for the parts of a screen that are outside it. */
export function getAvailableData<Data>(query: QueryViewProps<Data>['query']): Data | undefined {
  return getErrorCode(query.error) === 'not_found' ? undefined : query.data;
}

/** Renders a query's data, or its not-found, offline, error or loading state. */
export function QueryView<Data>({query, skeleton, children}: QueryViewProps<Data>) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  // This comes first, so that a cached copy of removed content is not shown.
  if (getErrorCode(query.error) === 'not_found') {
    return <NotFoundState />;
  }
  if (isAccessDenied(query.error)) {
    return (
      <EmptyState
        emoji="🔒"
        title={t('common.unavailableTitle')}
        message={getErrorMessage(query.error)}
      />
    );
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        emoji="📡"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        emoji="🪢"
        title={t('common.errorTitle')}
        message={getErrorMessage(query.error)}
        action={<Button label={t('common.retry')} onPress={query.refetch} />}
      />
    );
  }
  return skeleton;
}

export function NotFoundState() {
  const {t} = useTranslation();
  return (
    <EmptyState emoji="🍂" title={t('common.notFoundTitle')} message={t('errors.not_found')} />
  );
}
