import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../api/errors';
import {
  requestSignInCodeMutation,
  verifySignInCodeMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import {SIGN_IN_CODE_LENGTH} from '../../config/limits';
import {useServices} from '../../context/ServicesContext';
import {useCountdown} from '../../hooks/useCountdown';
import {startSession} from '../../stores/sessionStore';
import {showToast} from '../../stores/toastStore';

const RESEND_DELAY_SECONDS = 30;

export function useCodeEntry(email: string, initialChallengeId: string) {
  const {t} = useTranslation();
  const {deviceName} = useServices();
  const [challengeId, setChallengeId] = useState(initialChallengeId);
  const [code, setCode] = useState('');
  const {remainingSeconds, restartCountdown} = useCountdown(RESEND_DELAY_SECONDS);

  const verifyMutation = useMutation({
    ...verifySignInCodeMutation(),
    meta: {hasInlineError: true},
    onSuccess: ({token, account}) => startSession({token, userId: account.id}),
    onError: error => {
      if (getErrorCode(error) === 'code_incorrect') {
        setCode('');
      }
    },
  });

  const resendMutation = useMutation({
    ...requestSignInCodeMutation(),
    onSuccess: challenge => {
      setChallengeId(challenge.challengeId);
      setCode('');
      verifyMutation.reset();
      restartCountdown();
      showToast(t('auth.codeResent'));
    },
  });

  function verifyCode(completeCode: string) {
    verifyMutation.mutate({body: {challengeId, code: completeCode, deviceName}});
  }

  function changeCode(nextCode: string) {
    if (verifyMutation.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verifyMutation.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  return {
    code,
    changeCode,
    submitCode: () => verifyCode(code),
    isVerifying: verifyMutation.isPending,
    error: verifyMutation.error,
    resendCode: () => resendMutation.mutate({body: {email}}),
    isResending: resendMutation.isPending,
    resendDelaySeconds: remainingSeconds,
  };
}
