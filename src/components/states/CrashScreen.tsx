import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Button} from '../ui/Button';
import {EmptyState} from './EmptyState';

/** Replaces the navigator after an exception during rendering. */
export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();

  return (
    <View style={tw`flex-1 justify-center bg-background`}>
      <EmptyState
        emoji="🪢"
        title={t('common.errorTitle')}
        message={t('errors.internal_error')}
        action={<Button label={t('common.retry')} onPress={resetErrorBoundary} />}
      />
    </View>
  );
}
