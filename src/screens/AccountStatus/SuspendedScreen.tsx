import Banknote from 'lucide-react-native/icons/banknote';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Screen} from '../../components/layout/Screen';
import {ListGroup, ListRow} from '../../components/ui/ListRow';
import {Text} from '../../components/ui/Text';
import {TileRow} from '../../components/ui/TileRow';
import {useTheme} from '../../context/ThemeContext';
import {useOwnShopQuery} from '../../hooks/useOwnShop';
import {useScreenTiles} from '../../hooks/useScreenTiles';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {HelpRows} from './HelpRows';
import {NoticeList} from './NoticeList';

/** Replaces the tabs. It links to everything that a suspended member keeps. */
export function SuspendedScreen() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const hasShop = Boolean(useOwnShopQuery().data?.shop);
  const {ordersTile, libraryTile, salesTile, settingsTile} = useScreenTiles();

  const header = (
    <View style={tw`gap-4 px-4 pb-3 pt-2`}>
      <View style={tw`gap-1`}>
        <Text role="heading" variant="title">
          {t('accountStatus.suspendedTitle')}
        </Text>
        <Text color="muted">{t('accountStatus.suspendedMessage')}</Text>
      </View>
      <TileRow tiles={[ordersTile, libraryTile, hasShop && salesTile, settingsTile]} />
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
