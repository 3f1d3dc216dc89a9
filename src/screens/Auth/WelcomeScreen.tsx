import Languages from 'lucide-react-native/icons/languages';
import {Trans, useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {type LegalDocumentName, requestSignInCode} from '../../api/generated';
import {EmailForm} from '../../components/auth/EmailForm';
import {FormScrollView} from '../../components/layout/FormScrollView';
import {LanguageSheet} from '../../components/settings/LanguageSheet';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {Button} from '../../components/ui/Button';
import {Logo} from '../../components/ui/Logo';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useSheet} from '../../hooks/useSheet';
import {getLanguage, LANGUAGE_NAMES} from '../../i18n/languages';
import type {RootScreenProps} from '../../navigation/types';
import {WelcomeCollage} from './WelcomeCollage';

export function WelcomeScreen({navigation}: RootScreenProps<'Welcome'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [openLanguageSheet, languageSheetState] = useSheet();

  function renderLink(name: LegalDocumentName) {
    return (
      <Text
        role="link"
        variant="secondaryStrong"
        color="accent"
        onPress={() => navigation.navigate('Legal', {name})}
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
            <Text variant="title" style={tw`grow`}>
              {t('common.appName')}
            </Text>
            <Button
              isCompact
              variant="secondary"
              icon={Languages}
              label={LANGUAGE_NAMES[getLanguage()]}
              aria-label={`${t('settings.language')}, ${LANGUAGE_NAMES[getLanguage()]}`}
              onPress={openLanguageSheet}
            />
          </View>
          <Text role="heading" variant="display" style={tw`max-w-72`}>
            {t('auth.headline')}
          </Text>
          <Text color="muted" style={tw`mb-1`}>
            {t('auth.tagline')}
          </Text>
          <EmailForm
            label={t('auth.emailLabel')}
            submitLabel={t('auth.requestCode')}
            requestCode={requestSignInCode}
            onCodeSent={challenge => navigation.navigate('CodeEntry', challenge)}
          />
          <Text variant="secondary" color="muted" style={tw`text-center`}>
            <Trans
              i18nKey="auth.consent"
              components={{terms: renderLink('terms'), privacy: renderLink('privacy')}}
            />
          </Text>
        </View>
      </FormScrollView>
      <LanguageSheet {...languageSheetState} />
    </SafeAreaView>
  );
}
