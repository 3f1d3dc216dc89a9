import AtSign from 'lucide-react-native/icons/at-sign';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import {FormScreen} from '../../components/layout/FormScreen';
import {TextField} from '../../components/ui/TextField';
import {HANDLE_RULES, MAX_BIO_GRAPHEMES} from '../../config/limits';
import {getTextFieldProps} from '../../utils/forms';
import {AvatarField} from './AvatarField';
import {useProfileForm} from './useProfileForm';

export function EditProfileScreen() {
  const {t} = useTranslation();
  const form = useProfileForm();
  const handleInputRef = useRef<TextInput>(null);
  const bioInputRef = useRef<TextInput>(null);

  return (
    <FormScreen title={t('account.editProfile')} submitLabel={t('common.save')} form={form}>
      <AvatarField
        displayName={form.values.displayName}
        change={form.values.avatarChange}
        onChange={change => form.setFieldValue('avatarChange', change)}
      />
      <TextField
        {...getTextFieldProps(form, 'displayName')}
        label={t('account.nameLabel')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => handleInputRef.current?.focus()}
      />
      <TextField
        {...getTextFieldProps(form, 'handle')}
        ref={handleInputRef}
        label={t('account.handleLabel')}
        hint={t('account.handleRules', HANDLE_RULES)}
        icon={AtSign}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => bioInputRef.current?.focus()}
      />
      <TextField
        {...getTextFieldProps(form, 'bio')}
        ref={bioInputRef}
        label={t('account.bioLabel')}
        placeholder={t('account.bioPlaceholder')}
        maxGraphemes={MAX_BIO_GRAPHEMES}
        multiline
      />
    </FormScreen>
  );
}
