import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {signOut} from '../../api/signOut';
import {Screen} from '../../components/layout/Screen';
import {ListGroup, ListRow} from '../../components/ui/ListRow';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import type {RootScreenProps} from '../../navigation/types';
import {showConfirmation} from '../../stores/dialogStore';
import {setThemePreference, THEME_PREFERENCES, useSettingsStore} from '../../stores/settingsStore';
import {CurrencyField} from './CurrencyField';

export function SettingsScreen({navigation}: RootScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const account = useAccount();
  const themePreference = useSettingsStore(state => state.themePreference);

  function confirmSignOut() {
    showConfirmation({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      actions: [{label: t('account.signOut'), isDestructive: true, onPress: signOut}],
    });
  }

  return (
    <Screen title={t('account.settings')}>
      <ScrollView contentContainerStyle={tw`gap-4 p-4`}>
        <View style={tw`gap-2`}>
          <Text role="heading" variant="heading">
            {t('account.appearance')}
          </Text>
          <SegmentedControl
            label={t('account.appearance')}
            options={THEME_PREFERENCES.map(value => ({value, label: t(`account.theme.${value}`)}))}
            selectedValue={themePreference}
            onSelect={setThemePreference}
          />
        </View>
        <CurrencyField />
        <ListGroup>
          <ListRow
            icon={MapPin}
            label={t('addresses.title')}
            onPress={() => navigation.navigate('Addresses')}
          />
          <ListRow
            icon={Ban}
            label={t('profile.blockedTitle')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
          <ListRow
            icon={FileText}
            label={t('legal.terms.title')}
            onPress={() => navigation.navigate('Terms')}
          />
          <ListRow
            icon={ShieldCheck}
            label={t('legal.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={LogOut}
            label={t('account.signOut')}
            isDestructive
            hasChevron={false}
            onPress={confirmSignOut}
          />
        </ListGroup>
        <Text variant="secondary" color="muted" style={tw`text-center`}>
          {t('account.signedInAs', {email: account.email})}
        </Text>
      </ScrollView>
    </Screen>
  );
}
