import {useMutation} from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {getErrorCode, getErrorMessage} from '../../api/errors';
import {requestSignInCodeMutation} from '../../api/generated/@tanstack/react-query.gen';
import {FormScrollView} from '../../components/layout/FormScrollView';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {Button} from '../../components/ui/Button';
import {Logo} from '../../components/ui/Logo';
import {Text} from '../../components/ui/Text';
import {TextField} from '../../components/ui/TextField';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {WelcomeCollage} from './WelcomeCollage';

export function WelcomeScreen({navigation}: RootScreenProps<'Welcome'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const [email, setEmail] = useState('');
  const codeRequest = useMutation({
    ...requestSignInCodeMutation(),
    meta: {hasInlineError: true},
    onSuccess: ({challengeId}, {body}) =>
      navigation.navigate('CodeEntry', {email: body.email, challengeId}),
  });
  const errorMessage =
    getErrorCode(codeRequest.error) === 'invalid_request'
      ? t('auth.invalidEmail')
      : getErrorMessage(codeRequest.error);

  function changeEmail(text: string) {
    setEmail(text);
    if (codeRequest.isError) {
      codeRequest.reset();
    }
  }

  function requestCode() {
    if (!codeRequest.isPending) {
      codeRequest.mutate({body: {email: email.trim()}});
    }
  }

  function renderLink(screenName: 'Terms' | 'Privacy') {
    return (
      <Text
        role="link"
        variant="secondaryStrong"
        color="accent"
        onPress={() => navigation.navigate(screenName)}
      />
    );
  }

  return (
    <SafeAreaView style={tw`flex-1 bg-surface`}>
      <OfflineBanner message={t('auth.offline')} />
      <FormScrollView contentContainerStyle={tw`grow`}>
        <WelcomeCollage />
        <View style={tw`content-column gap-3 px-6 pb-5 pt-3`}>
          <View style={tw`flex-row items-center gap-2.5`}>
            <Logo size={40} />
            <Text variant="title">{t('common.appName')}</Text>
          </View>
          <Text role="heading" variant="display" style={tw`max-w-72`}>
            {t('auth.headline')}
          </Text>
          <Text color="muted" style={tw`mb-1`}>
            {t('auth.tagline')}
          </Text>
          <TextField
            label={t('auth.emailLabel')}
            isLabelInline
            icon={Mail}
            value={email}
            error={codeRequest.error && errorMessage}
            onChangeText={changeEmail}
            onSubmitEditing={requestCode}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
          <Button
            label={t('auth.requestCode')}
            isBusy={codeRequest.isPending}
            disabled={!isOnline}
            onPress={requestCode}
          />
          <Text variant="secondary" color="muted" style={tw`text-center`}>
            <Trans
              i18nKey="auth.consent"
              components={{terms: renderLink('Terms'), privacy: renderLink('Privacy')}}
            />
          </Text>
        </View>
      </FormScrollView>
    </SafeAreaView>
  );
}
