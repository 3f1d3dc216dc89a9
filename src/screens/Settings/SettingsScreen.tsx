import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {signOut} from '../../api/signOut';
import {Screen} from '../../components/layout/Screen';
import {LanguageSheet} from '../../components/settings/LanguageSheet';
import {LegalRow} from '../../components/settings/LegalRow';
import {SupportRow} from '../../components/settings/SupportRow';
import {ListGroup, ListRow} from '../../components/ui/ListRow';
import {Section} from '../../components/ui/Section';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useSheet} from '../../hooks/useSheet';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {getLanguage, LANGUAGE_NAMES} from '../../i18n/languages';
import type {RootScreenProps} from '../../navigation/types';
import {showConfirmation} from '../../stores/dialogStore';
import {setThemePreference, THEME_PREFERENCES, useSettingsStore} from '../../stores/settingsStore';
import {CurrencyRow} from './CurrencyRow';
import {PublicPagesField} from './PublicPagesField';

export function SettingsScreen({navigation}: RootScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const account = useAccount();
  const isActive = account.status === 'active';

  function confirmSignOut() {
    showConfirmation({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      actions: [{label: t('account.signOut'), isDestructive: true, onPress: signOut}],
    });
  }

  return (
    <Screen title={t('account.settings')}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-5 p-4`}>
        <Preferences isActive={isActive} />
        <Section title={t('settings.account')}>
          <ListGroup>
            {isActive && (
              <ListRow
                icon={Mail}
                label={t('settings.changeEmail')}
                onPress={() => navigation.navigate('ChangeEmail')}
              />
            )}
            {isActive && (
              <ListRow
                icon={MapPin}
                label={t('addresses.title')}
                onPress={() => navigation.navigate('Addresses')}
              />
            )}
            {isActive && (
              <ListRow
                icon={Ban}
                label={t('profile.blockedTitle')}
                onPress={() => navigation.navigate('BlockedMembers')}
              />
            )}
            <ListRow
              icon={MonitorSmartphone}
              label={t('devices.title')}
              onPress={() => navigation.navigate('Devices')}
            />
            <ListRow
              icon={ShieldCheck}
              label={t('accountStatus.title')}
              onPress={() => navigation.navigate('AccountStatus')}
            />
            <ListRow
              icon={Download}
              label={t('dataExport.title')}
              onPress={() => navigation.navigate('DataExport')}
            />
          </ListGroup>
        </Section>
        {isActive && <PublicPagesField />}
        <Section title={t('settings.help')}>
          <ListGroup>
            <SupportRow />
            <LegalRow name="rules" />
            <LegalRow name="terms" />
            <LegalRow name="privacy" />
          </ListGroup>
        </Section>
        <ListGroup>
          <ListRow
            icon={LogOut}
            label={t('account.signOut')}
            hasChevron={false}
            onPress={confirmSignOut}
          />
          <ListRow
            icon={Trash}
            label={t('deletion.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
        <Text variant="secondary" color="muted" style={tw`text-center`}>
          {t('account.signedInAs', {email: account.email})}
        </Text>
      </ScrollView>
    </Screen>
  );
}

function Preferences({isActive}: {isActive: boolean}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const themePreference = useSettingsStore(state => state.themePreference);
  const [openLanguageSheet, languageSheetState] = useSheet();

  return (
    <Section title={t('settings.preferences')}>
      <SegmentedControl
        label={t('account.appearance')}
        options={THEME_PREFERENCES.map(value => ({value, label: t(`account.theme.${value}`)}))}
        selectedValue={themePreference}
        onSelect={setThemePreference}
      />
      <ListGroup>
        <>
          <ListRow
            icon={Languages}
            label={t('settings.language')}
            value={<Text color="muted">{LANGUAGE_NAMES[getLanguage()]}</Text>}
            onPress={openLanguageSheet}
          />
          <LanguageSheet {...languageSheetState} />
        </>
        {isActive && (
          <ListRow
            icon={Bell}
            label={t('settings.notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
        {isActive && <CurrencyRow />}
      </ListGroup>
    </Section>
  );
}
