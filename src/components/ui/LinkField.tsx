import type {UseQueryResult} from '@tanstack/react-query';
import Unlink from 'lucide-react-native/icons/unlink';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../api/errors';
import {useTheme} from '../../context/ThemeContext';
import {useSheet} from '../../hooks/useSheet';
import {ListRow} from './ListRow';
import {SearchSheet} from './SearchSheet';
import {Text} from './Text';

interface LinkFieldProps<Item> extends Pick<
  ComponentProps<typeof ListRow>,
  'icon' | 'label' | 'disabled'
> {
  linkedId: string | null;
  /** Loads the linked item. */
  query: Pick<UseQueryResult<{title: string}, unknown>, 'data' | 'error'>;
  placeholder: string;
  sheetTitle: string;
  searchLabel: string;
  onChange: (item: Item | null) => void;
  renderChoices: (searchText: string, selectItem: (item: Item) => void) => ReactNode;
}

/** A form's row that names the project or product that it links, and opens a sheet of others. */
export function LinkField<Item>({
  linkedId,
  query,
  placeholder,
  sheetTitle,
  searchLabel,
  onChange,
  renderChoices,
  ...rowProps
}: LinkFieldProps<Item>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [openSheet, sheetState] = useSheet();
  const isMissing = getErrorCode(query.error) === 'not_found';
  const linkedTitle = isMissing ? t('common.unavailableTitle') : (query.data?.title ?? '…');

  function selectItem(item: Item | null) {
    onChange(item);
    sheetState.onClose();
  }

  return (
    <>
      <ListRow
        {...rowProps}
        value={
          <Text
            color={isMissing ? 'danger' : 'muted'}
            numberOfLines={1}
            style={tw`max-w-1/2 shrink-[1000]`}>
            {linkedId ? linkedTitle : placeholder}
          </Text>
        }
        onPress={openSheet}
      />
      <SearchSheet {...sheetState} title={sheetTitle} searchLabel={searchLabel}>
        {searchText => (
          <>
            {linkedId !== null && searchText === '' && (
              <ListRow
                icon={Unlink}
                label={t('projects.removeLink')}
                isDestructive
                hasChevron={false}
                onPress={() => selectItem(null)}
              />
            )}
            {renderChoices(searchText, selectItem)}
          </>
        )}
      </SearchSheet>
    </>
  );
}
