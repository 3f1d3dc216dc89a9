import Banknote from 'lucide-react-native/icons/banknote';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Eye from 'lucide-react-native/icons/eye';
import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Screen} from '../../components/layout/Screen';
import {ListGroup, ListRow} from '../../components/ui/ListRow';
import {SwitchRow} from '../../components/ui/SwitchRow';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import type {RootScreenProps} from '../../navigation/types';
import {OwnShopLoader} from './OwnShopLoader';
import {PayoutAccountRow, ShippingOptionsRow} from './SetupRows';
import {usePauseShop} from './usePauseShop';

export function ShopSettingsScreen({navigation}: RootScreenProps<'ShopSettings'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const pauseMutation = usePauseShop();
  const title = t('shopSetup.settings');

  return (
    <OwnShopLoader title={title}>
      {shop => (
        <Screen title={title} offlineMessage={t('common.formOffline')}>
          <ScrollView contentContainerStyle={tw`gap-4 p-4`}>
            <ListGroup>
              <ListRow
                icon={Store}
                label={t('shopSetup.details')}
                onPress={() => navigation.navigate('ShopDetails')}
              />
              <PayoutAccountRow shop={shop} />
              <ListRow
                icon={Banknote}
                label={t('payouts.title')}
                onPress={() => navigation.navigate('Payouts')}
              />
              <ShippingOptionsRow shop={shop} />
              <ListRow
                icon={Eye}
                label={t('shopSetup.view')}
                onPress={() => navigation.push('Shop', {shopId: shop.id})}
              />
            </ListGroup>
            <ListGroup>
              <SwitchRow
                icon={CirclePause}
                label={t('shopSetup.pause')}
                isOn={pauseMutation.isPending ? pauseMutation.variables : shop.isPaused}
                disabled={pauseMutation.isPending}
                onChange={pauseMutation.mutate}
              />
            </ListGroup>
            <Text variant="secondary" color="muted" style={tw`-mt-2`}>
              {t('shopSetup.pauseHint')}
            </Text>
          </ScrollView>
        </Screen>
      )}
    </OwnShopLoader>
  );
}
