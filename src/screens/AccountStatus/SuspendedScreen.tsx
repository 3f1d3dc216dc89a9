import Banknote from 'lucide-react-native/icons/banknote';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Screen} from '../../components/layout/Screen';
import {ListGroup, ListRow} from '../../components/ui/ListRow';
import {Text} from '../../components/ui/Text';
import {Tile} from '../../components/ui/Tile';
import {useTheme} from '../../context/ThemeContext';
import {useOwnShopQuery} from '../../hooks/useOwnShop';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {HelpRows} from './HelpRows';
import {NoticeList} from './NoticeList';

/** Replaces the tabs. It links to everything that a suspended member keeps. */
export function SuspendedScreen() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const hasShop = Boolean(useOwnShopQuery().data?.shop);

  const header = (
    <View style={tw`gap-4 px-4 pb-3 pt-2`}>
      <View style={tw`gap-1`}>
        <Text role="heading" variant="title">
          {t('accountStatus.suspendedTitle')}
        </Text>
        <Text color="muted">{t('accountStatus.suspendedMessage')}</Text>
      </View>
      <View style={tw`flex-row gap-2`}>
        <Tile
          emoji="📦"
          label={t('orders.title')}
          onPress={() => navigation.navigate('OrderList')}
          style={tw`flex-1`}
        />
        <Tile
          emoji="📚"
          label={t('library.title')}
          onPress={() => navigation.navigate('Library')}
          style={tw`flex-1`}
        />
        {hasShop && (
          <Tile
            emoji="🏪"
            label={t('accountStatus.sales')}
            onPress={() => navigation.navigate('SellerDashboard', {segment: 'orders'})}
            style={tw`flex-1`}
          />
        )}
        <Tile
          emoji="⚙️"
          label={t('account.settings')}
          onPress={() => navigation.navigate('Settings')}
          style={tw`flex-1`}
        />
      </View>
      {hasShop && (
        <ListGroup>
          <ListRow
            icon={Banknote}
            label={t('payouts.title')}
            onPress={() => navigation.navigate('Payouts')}
          />
        </ListGroup>
      )}
    </View>
  );

  return (
    <Screen title={t('accountStatus.title')} headerStart={<View />}>
      <NoticeList header={header} emptyState={null} footer={<HelpRows />} />
    </Screen>
  );
}
