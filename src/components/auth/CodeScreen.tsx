import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorCode, getErrorMessage} from '../../api/errors';
import type {ChallengeResponse, CodeSubmission} from '../../api/generated';
import {SIGN_IN_CODE_LENGTH} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {useCountdown} from '../../hooks/useCountdown';
import {useIsOnline} from '../../hooks/useIsOnline';
import {showToast} from '../../stores/toastStore';
import {FormScrollView} from '../layout/FormScrollView';
import {Screen} from '../layout/Screen';
import {Button} from '../ui/Button';
import {FieldError} from '../ui/FieldError';
import {Text} from '../ui/Text';
import {CodeInput} from './CodeInput';

const RESEND_DELAY_SECONDS = 30;

interface CodeScreenProps {
  email: string;
  initialChallengeId: string;
  submitLabel: string;
  /** A destructive code is submitted only by the button, not by its last digit. */
  isDestructive?: boolean;
  requestCode: () => Promise<{data: ChallengeResponse}>;
  submitCode: (submission: CodeSubmission) => Promise<void>;
}

/** Takes the one-time code that was emailed to `email`. */
export function CodeScreen({
  email,
  initialChallengeId,
  submitLabel,
  isDestructive = false,
  requestCode,
  submitCode,
}: CodeScreenProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const [challengeId, setChallengeId] = useState(initialChallengeId);
  const [code, setCode] = useState('');
  const {remainingSeconds, restartCountdown} = useCountdown(RESEND_DELAY_SECONDS);

  const submitMutation = useMutation({
    mutationFn: (completeCode: string) => submitCode({challengeId, code: completeCode}),
    meta: {hasInlineError: true},
    onError: error => {
      if (getErrorCode(error) === 'code_incorrect') {
        setCode('');
      }
    },
  });

  const resendMutation = useMutation({
    mutationFn: () => requestCode(),
    onSuccess: ({data}) => {
      setChallengeId(data.challengeId);
      setCode('');
      submitMutation.reset();
      restartCountdown();
      showToast(t('auth.codeResent'));
    },
  });

  function changeCode(nextCode: string) {
    if (submitMutation.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    submitMutation.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH && !isDestructive) {
      submitMutation.mutate(nextCode);
    }
  }

  return (
    <Screen
      offlineMessage={t('auth.codeOffline')}
      bottomBar={
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={submitLabel}
          isBusy={submitMutation.isPending}
          disabled={!isOnline || code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => submitMutation.mutate(code)}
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
          <CodeInput code={code} hasError={submitMutation.isError} onChange={changeCode} />
          <FieldError message={submitMutation.error && getErrorMessage(submitMutation.error)} />
        </View>
        <View>
          <Text variant="secondary" color="muted" style={tw`text-center`}>
            {t('auth.codeHint')}
          </Text>
          <Button
            variant="plain"
            label={
              remainingSeconds === 0
                ? t('auth.resendCode')
                : t('auth.resendCountdown', {seconds: remainingSeconds})
            }
            isBusy={resendMutation.isPending}
            disabled={!isOnline || remainingSeconds > 0}
            onPress={resendMutation.mutate}
          />
        </View>
      </FormScrollView>
    </Screen>
  );
}
