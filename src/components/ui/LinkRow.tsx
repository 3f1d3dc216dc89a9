import type {UseQueryResult} from '@tanstack/react-query';
import Unlink from 'lucide-react-native/icons/unlink';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../api/errors';
import {useTheme} from '../../context/ThemeContext';
import {ListRow} from './ListRow';
import {Text} from './Text';

interface LinkRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'icon' | 'label' | 'disabled' | 'onPress'
> {
  linkedId: string | null;
  /** Loads the linked item. */
  query: Pick<UseQueryResult<{title: string}, unknown>, 'data' | 'error'>;
  placeholder: string;
}

/** A form's row that names the project or product that it links. */
export function LinkRow({linkedId, query, placeholder, ...rowProps}: LinkRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isMissing = getErrorCode(query.error) === 'not_found';
  const linkedTitle = isMissing ? t('common.unavailableTitle') : (query.data?.title ?? '…');

  return (
    <ListRow
      {...rowProps}
      value={
        <Text color={isMissing ? 'danger' : 'muted'} numberOfLines={1} style={tw`max-w-1/2 shrink`}>
          {linkedId ? linkedTitle : placeholder}
        </Text>
      }
    />
  );
}

export function RemoveLinkRow({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  return (
    <ListRow
      icon={Unlink}
      label={t('projects.removeLink')}
      isDestructive
      hasChevron={false}
      onPress={onPress}
    />
  );
}
