import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';

import {IconButton} from './IconButton';
import {TextField} from './TextField';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'maxLength' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      {...props}
      role="searchbox"
      icon={Search}
      isLabelInline
      isRounded
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            variant="muted"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
