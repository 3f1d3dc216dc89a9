import {useQuery} from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getUnreadActivityCountOptions} from '../../api/generated/@tanstack/react-query.gen';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {Avatar} from '../ui/Avatar';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

const MAX_BADGE_COUNT = 99;

export function TabHeaderActions() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const account = useAccount();
  const unreadCount = useQuery(getUnreadActivityCountOptions()).data?.unreadCount ?? 0;

  return (
    <View style={tw`me-2 flex-row`}>
      <IconButton
        icon={Search}
        variant="filled"
        label={t('search.title')}
        onPress={() => navigation.navigate('Search')}
      />
      <View>
        <IconButton
          icon={Bell}
          variant="filled"
          label={
            unreadCount > 0 ? t('activity.unreadLabel', {total: unreadCount}) : t('activity.title')
          }
          onPress={() => navigation.navigate('Activity')}
        />
        {unreadCount > 0 && (
          <View
            aria-hidden
            style={tw`pointer-events-none absolute end-0 top-0 h-4.5 min-w-4.5 items-center justify-center rounded-full bg-badge px-1`}>
            <Text variant="label" color="onScrim" allowFontScaling={false}>
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </Text>
          </View>
        )}
      </View>
      <Touchable
        aria-label={t('profile.ownLabel')}
        onPress={() => navigation.navigate('Profile', {userId: account.id})}
        style={tw`size-11 items-center justify-center`}>
        <Avatar user={account} size={36} />
      </Touchable>
    </View>
  );
}
