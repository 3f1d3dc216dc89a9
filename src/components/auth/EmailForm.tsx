import {useMutation} from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode, getErrorMessage} from '../../api/errors';
import type {ChallengeResponse, EmailRequest} from '../../api/generated';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Button} from '../ui/Button';
import {TextField} from '../ui/TextField';

interface EmailFormProps {
  label: string;
  submitLabel: string;
  requestCode: (options: {body: EmailRequest}) => Promise<{data: ChallengeResponse}>;
  onCodeSent: (challenge: {email: string; challengeId: string}) => void;
}

/** Takes an address, and emails a one-time code to it. */
export function EmailForm({label, submitLabel, requestCode, onCodeSent}: EmailFormProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestCode({body: {email}}),
    meta: {hasInlineError: true},
    onSuccess: ({data}, email) => onCodeSent({email, challengeId: data.challengeId}),
  });
  const errorMessage =
    getErrorCode(codeRequest.error) === 'invalid_request'
      ? t('auth.invalidEmail')
      : getErrorMessage(codeRequest.error);

  function changeText(nextText: string) {
    setText(nextText);
    if (codeRequest.isError) {
      codeRequest.reset();
    }
  }

  function submitEmail() {
    if (!codeRequest.isPending) {
      codeRequest.mutate(text.trim());
    }
  }

  return (
    <>
      <TextField
        label={label}
        isLabelInline
        icon={Mail}
        value={text}
        error={codeRequest.error && errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label={submitLabel}
        isBusy={codeRequest.isPending}
        disabled={!isOnline}
        onPress={submitEmail}
      />
    </>
  );
}
