import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Button} from '../ui/Button';
import {FieldError} from '../ui/FieldError';
import {ProgressBar} from '../ui/ProgressBar';
import {Text} from '../ui/Text';
import {FormScrollView} from './FormScrollView';
import {Screen} from './Screen';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  form: {isSubmitting: boolean; isValid: boolean; submitCount: number; handleSubmit: () => void};
  disabled?: boolean;
  offlineMessage?: string;
  progress?: {label: string; fraction: number} | null;
}

/** A screen of fields, with the button that submits them in the bottom bar. */
export function FormScreen({
  title,
  submitLabel,
  form,
  disabled,
  offlineMessage,
  progress,
  children,
}: FormScreenProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();

  function submitForm() {
    Keyboard.dismiss();
    form.handleSubmit();
  }

  return (
    <Screen
      title={title}
      offlineMessage={offlineMessage ?? t('common.formOffline')}
      bottomBar={
        <View style={tw`gap-2`}>
          {/* The invalid field may be scrolled out of view. */}
          {form.submitCount > 0 && !form.isValid && (
            <FieldError message={t('common.formInvalid')} />
          )}
          {progress && (
            <>
              <Text aria-hidden variant="secondary" color="muted" numberOfLines={1}>
                {progress.label}
              </Text>
              <ProgressBar {...progress} />
            </>
          )}
          <Button
            label={submitLabel}
            isBusy={form.isSubmitting}
            disabled={disabled || !isOnline}
            onPress={submitForm}
          />
        </View>
      }>
      <FormScrollView>{children}</FormScrollView>
    </Screen>
  );
}
