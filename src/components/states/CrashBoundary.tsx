import {useNavigation} from '@react-navigation/native';
import {onlineManager, useQueryClient} from '@tanstack/react-query';
import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Screen} from '../layout/Screen';
import {Button} from '../ui/Button';
import {EmptyState} from './EmptyState';

/** Contains an exception during rendering. A screen's boundary keeps the other screens and their forms. */
export function CrashBoundary({
  isScreen = false,
  children,
}: PropsWithChildren<{isScreen?: boolean}>) {
  const queryClient = useQueryClient();
  return (
    <ErrorBoundary
      FallbackComponent={isScreen ? CrashedScreen : CrashMessage}
      // Cached data may be the cause. The queries of the unmounted children are inactive by now.
      // Offline, the cache is kept, because nothing could replace it.
      onReset={() => onlineManager.isOnline() && queryClient.removeQueries({type: 'inactive'})}>
      {children}
    </ErrorBoundary>
  );
}

export function renderScreenLayout({children}: PropsWithChildren) {
  return <CrashBoundary isScreen>{children}</CrashBoundary>;
}

function CrashedScreen(props: FallbackProps) {
  const canGoBack = useNavigation().canGoBack();
  return canGoBack ? (
    <Screen>
      <CrashMessage {...props} />
    </Screen>
  ) : (
    <CrashMessage {...props} />
  );
}

function CrashMessage({resetErrorBoundary}: FallbackProps) {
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
