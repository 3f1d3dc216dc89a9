import {useRoute} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useCartItems} from '../../hooks/useCart';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {useUnreadCounts} from '../../hooks/useUnreadCounts';
import {BalanceButton} from '../token/BalanceButton';
import {Avatar} from '../ui/Avatar';
import {CountBadge} from '../ui/CountBadge';
import {IconButton} from '../ui/IconButton';
import {Touchable} from '../ui/Touchable';

const SEARCH_SEGMENT_BY_TAB_NAME: Record<string, 'channels' | 'products'> = {
  Channels: 'channels',
  Marketplace: 'products',
};

export function TabHeaderActions() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const account = useAccount();
  const tabName = useRoute().name;

  return (
    <View style={tw`me-2 flex-row`}>
      <BalanceButton />
      <IconButton
        icon={Search}
        variant="filled"
        label={t('search.title')}
        onPress={() =>
          navigation.navigate('Search', {segment: SEARCH_SEGMENT_BY_TAB_NAME[tabName]})
        }
      />
      {tabName === 'Marketplace' ? <CartButton /> : <InboxButton />}
      <Touchable
        aria-label={t('profile.ownLabel')}
        onPress={() => navigation.navigate('Profile', {userId: account.id})}
        style={tw`size-11 items-center justify-center`}>
        <Avatar user={account} size={36} />
      </Touchable>
    </View>
  );
}

function InboxButton() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {messages, activity} = useUnreadCounts();
  const total = messages + activity;
  const segment = activity > 0 && messages === 0 ? 'activity' : 'messages';

  return (
    <BadgeButton
      icon={MessageCircle}
      count={total}
      label={total > 0 ? t('messages.unreadInbox', {total}) : t('messages.inbox')}
      onPress={() => navigation.navigate('Inbox', {segment})}
    />
  );
}

export function CartButton() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const count = useCartItems().length;

  return (
    <BadgeButton
      icon={ShoppingCart}
      count={count}
      label={t('cart.buttonLabel', {count})}
      onPress={() => navigation.navigate('Cart', undefined, {pop: true})}
    />
  );
}

interface BadgeButtonProps {
  icon: LucideIcon;
  count: number;
  label: string;
  onPress: () => void;
}

function BadgeButton({count, ...buttonProps}: BadgeButtonProps) {
  const {tw} = useTheme();
  return (
    <View>
      <IconButton variant="filled" {...buttonProps} />
      <CountBadge variant="alert" count={count} style={tw`absolute end-0 top-0`} />
    </View>
  );
}
