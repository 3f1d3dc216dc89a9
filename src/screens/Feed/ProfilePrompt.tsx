import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '../../components/ui/Avatar';
import {Card} from '../../components/ui/Card';
import {Icon} from '../../components/ui/Icon';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';

/** Invites a new member to replace their generated name. */
export function ProfilePrompt() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const account = useAccount();

  if (account.hasEditedProfile) {
    return null;
  }
  return (
    <Touchable onPress={() => navigation.navigate('EditProfile')}>
      <Card style={tw`flex-row items-center gap-2.5 p-3`}>
        <Avatar user={account} size={44} />
        <View style={tw`flex-1`}>
          <Text variant="bodyStrong">{t('feed.profilePromptTitle')}</Text>
          <Text variant="secondary" color="muted">
            {t('feed.profilePromptMessage', {name: account.displayName})}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="muted" />
      </Card>
    </Touchable>
  );
}
