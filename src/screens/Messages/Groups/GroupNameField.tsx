import {useTranslation} from 'react-i18next';

import {TextField} from '../../../components/ui/TextField';
import {MAX_GROUP_NAME_GRAPHEMES} from '../../../config/limits';
import {validateRequiredText} from '../../../utils/validation';

export function useGroupNameError(name: string): string | undefined {
  const {t} = useTranslation();
  return validateRequiredText(name, MAX_GROUP_NAME_GRAPHEMES, t('groups.nameRequired'));
}

interface GroupNameFieldProps {
  value: string;
  error: string | undefined;
  onChangeText: (name: string) => void;
}

export function GroupNameField(props: GroupNameFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      {...props}
      label={t('groups.nameLabel')}
      placeholder={t('groups.namePlaceholder')}
      maxGraphemes={MAX_GROUP_NAME_GRAPHEMES}
    />
  );
}
