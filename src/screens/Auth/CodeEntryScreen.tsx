import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '../../api/errors';
import {FormScrollView} from '../../components/layout/FormScrollView';
import {Screen} from '../../components/layout/Screen';
import {Button} from '../../components/ui/Button';
import {FieldError} from '../../components/ui/FieldError';
import {Text} from '../../components/ui/Text';
import {SIGN_IN_CODE_LENGTH} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {CodeInput} from './CodeInput';
import {useCodeEntry} from './useCodeEntry';

export function CodeEntryScreen({route}: RootScreenProps<'CodeEntry'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const {email, challengeId} = route.params;
  const entry = useCodeEntry(email, challengeId);
  const canResend = entry.resendDelaySeconds === 0;

  return (
    <Screen
      offlineMessage={t('auth.offline')}
      bottomBar={
        <Button
          label={t('auth.signIn')}
          isBusy={entry.isVerifying}
          disabled={!isOnline || entry.code.length < SIGN_IN_CODE_LENGTH}
          onPress={entry.submitCode}
        />
      }>
      <FormScrollView contentContainerStyle={tw`gap-6 p-6`}>
        <View style={tw`gap-1`}>
          <Text role="heading" variant="title" style={tw`mb-1`}>
            {t('auth.codeTitle')}
          </Text>
          <Text color="muted">{t('auth.codeSentTo')}</Text>
          <Text variant="bodyStrong">{email}</Text>
        </View>
        <View style={tw`gap-2`}>
          <CodeInput
            code={entry.code}
            hasError={entry.error !== null}
            onChange={entry.changeCode}
          />
          <FieldError message={entry.error && getErrorMessage(entry.error)} />
        </View>
        <View>
          <Text variant="secondary" color="muted" style={tw`text-center`}>
            {t('auth.codeHint')}
          </Text>
          <Button
            variant="plain"
            label={
              canResend
                ? t('auth.resendCode')
                : t('auth.resendCountdown', {seconds: entry.resendDelaySeconds})
            }
            isBusy={entry.isResending}
            disabled={!isOnline || !canResend}
            onPress={entry.resendCode}
          />
        </View>
      </FormScrollView>
    </Screen>
  );
}
