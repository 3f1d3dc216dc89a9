import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {useUnreadCounts} from '../../hooks/useUnreadCounts';
import {Avatar} from '../ui/Avatar';
import {CountBadge} from '../ui/CountBadge';
import {IconButton} from '../ui/IconButton';
import {Touchable} from '../ui/Touchable';

export function TabHeaderActions() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const account = useAccount();
  const unreadCounts = useUnreadCounts();
  const unreadCount = unreadCounts.messages + unreadCounts.activity;
  const hasOnlyActivity = unreadCounts.activity > 0 && unreadCounts.messages === 0;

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
          icon={MessageCircle}
          variant="filled"
          label={
            unreadCount > 0 ? t('messages.unreadInbox', {total: unreadCount}) : t('messages.inbox')
          }
          onPress={() =>
            navigation.navigate('Inbox', {segment: hasOnlyActivity ? 'activity' : 'messages'})
          }
        />
        <CountBadge variant="alert" count={unreadCount} style={tw`absolute end-0 top-0`} />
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
