import {useTranslation} from 'react-i18next';

import {type CodeSubmission, requestSignInCode, verifySignInCode} from '../../api/generated';
import {CodeScreen} from '../../components/auth/CodeScreen';
import {useServices} from '../../context/ServicesContext';
import {getDeviceRegion} from '../../i18n/languages';
import type {RootScreenProps} from '../../navigation/types';
import {startSession} from '../../stores/sessionStore';

export function CodeEntryScreen({route}: RootScreenProps<'CodeEntry'>) {
  const {t} = useTranslation();
  const {deviceName} = useServices();
  const {email, challengeId} = route.params;

  async function signIn(submission: CodeSubmission) {
    const {data} = await verifySignInCode({
      body: {...submission, deviceName, region: getDeviceRegion()},
    });
    startSession({token: data.token, userId: data.account.id});
  }

  return (
    <CodeScreen
      email={email}
      initialChallengeId={challengeId}
      submitLabel={t('auth.signIn')}
      requestCode={() => requestSignInCode({body: {email}})}
      submitCode={signIn}
    />
  );
}
