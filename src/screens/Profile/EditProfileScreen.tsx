import AtSign from 'lucide-react-native/icons/at-sign';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import type {UpdateProfileRequest} from '../../api/generated';
import {FormScrollView} from '../../components/layout/FormScrollView';
import {Screen} from '../../components/layout/Screen';
import {Button} from '../../components/ui/Button';
import {TextField} from '../../components/ui/TextField';
import {HANDLE_RULES, MAX_BIO_GRAPHEMES} from '../../config/limits';
import {useIsOnline} from '../../hooks/useIsOnline';
import {AvatarField} from './AvatarField';
import {useProfileForm} from './useProfileForm';

export function EditProfileScreen() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const form = useProfileForm();
  const handleInputRef = useRef<TextInput>(null);
  const bioInputRef = useRef<TextInput>(null);

  function getFieldProps(name: keyof UpdateProfileRequest) {
    return {
      value: form.values[name],
      error: form.submitCount > 0 ? form.errors[name] : undefined,
      readOnly: form.isSubmitting,
      onChangeText: form.handleChange(name),
    };
  }

  return (
    <Screen
      title={t('account.editProfile')}
      offlineMessage={t('account.offline')}
      bottomBar={
        <Button
          label={t('common.save')}
          isBusy={form.isSubmitting}
          disabled={!isOnline}
          onPress={form.handleSubmit}
        />
      }>
      <FormScrollView>
        <AvatarField
          displayName={form.values.displayName}
          change={form.values.avatarChange}
          onChange={change => form.setFieldValue('avatarChange', change)}
        />
        <TextField
          {...getFieldProps('displayName')}
          label={t('account.nameLabel')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => handleInputRef.current?.focus()}
        />
        <TextField
          {...getFieldProps('handle')}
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
          {...getFieldProps('bio')}
          ref={bioInputRef}
          label={t('account.bioLabel')}
          placeholder={t('account.bioPlaceholder')}
          maxGraphemes={MAX_BIO_GRAPHEMES}
          multiline
        />
      </FormScrollView>
    </Screen>
  );
}
