import {useTranslation} from 'react-i18next';

import {MAX_ALT_TEXT_GRAPHEMES} from '../../config/limits';
import {validateTextLength} from '../../utils/validation';
import {TextField} from '../ui/TextField';

export function AltTextField({
  altText,
  onChange,
}: {
  altText: string;
  onChange: (altText: string) => void;
}) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('composer.altTextLabel')}
      placeholder={t('composer.altTextHint')}
      multiline
      value={altText}
      maxGraphemes={MAX_ALT_TEXT_GRAPHEMES}
      error={validateTextLength(altText, MAX_ALT_TEXT_GRAPHEMES)}
      onChangeText={onChange}
    />
  );
}
