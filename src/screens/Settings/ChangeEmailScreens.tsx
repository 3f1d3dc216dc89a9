import {useTranslation} from 'react-i18next';

import {changeEmail, type CodeSubmission, requestEmailChangeCode} from '../../api/generated';
import {CodeScreen} from '../../components/auth/CodeScreen';
import {EmailForm} from '../../components/auth/EmailForm';
import {FormScrollView} from '../../components/layout/FormScrollView';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/ui/Text';
import {useAccount, useSetAccount} from '../../hooks/useAccount';
import type {RootScreenProps} from '../../navigation/types';
import {showToast} from '../../stores/toastStore';

export function ChangeEmailScreen({navigation}: RootScreenProps<'ChangeEmail'>) {
  const {t} = useTranslation();
  const {email} = useAccount();

  return (
    <Screen title={t('settings.changeEmail')}>
      <FormScrollView>
        <Text color="muted">{t('settings.changeEmailMessage', {email})}</Text>
        <EmailForm
          label={t('settings.newEmailLabel')}
          submitLabel={t('settings.requestCode')}
          requestCode={requestEmailChangeCode}
          onCodeSent={challenge => navigation.navigate('ConfirmEmail', challenge)}
        />
      </FormScrollView>
    </Screen>
  );
}

export function ConfirmEmailScreen({navigation, route}: RootScreenProps<'ConfirmEmail'>) {
  const {t} = useTranslation();
  const setAccount = useSetAccount();
  const {email, challengeId} = route.params;

  async function confirmEmail(submission: CodeSubmission) {
    const {data: account} = await changeEmail({body: submission});
    setAccount(account);
    navigation.popTo('Settings');
    showToast(t('account.signedInAs', {email: account.email}));
  }

  return (
    <CodeScreen
      email={email}
      initialChallengeId={challengeId}
      submitLabel={t('settings.changeEmail')}
      requestCode={() => requestEmailChangeCode({body: {email}})}
      submitCode={confirmEmail}
    />
  );
}
