import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PeriodDays, SellerShopResponse} from '../../api/generated';
import {LoadingScreen} from '../../components/layout/LoadingScreen';
import {Screen} from '../../components/layout/Screen';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Button} from '../../components/ui/Button';
import {IconButton} from '../../components/ui/IconButton';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {useTheme} from '../../context/ThemeContext';
import {useOwnShopQuery} from '../../hooks/useOwnShop';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import type {RootScreenProps, SellerSegment} from '../../navigation/types';
import {ExportSalesButton, SellerAnalytics} from '../Analytics/SellerAnalytics';
import {SellerOrders} from './SellerOrders';
import {SellerProducts} from './SellerProducts';
import {SellerReviews} from './SellerReviews';
import {ShopIntroductionScreen} from './ShopIntroductionScreen';
import {ShopStatus} from './ShopStatus';

const SEGMENTS = ['orders', 'products', 'reviews', 'analytics'] as const;

export function SellerDashboardScreen({navigation, route}: RootScreenProps<'SellerDashboard'>) {
  const {t} = useTranslation();
  const shopQuery = useOwnShopQuery();

  if (shopQuery.data?.shop) {
    return (
      <Dashboard
        shop={shopQuery.data.shop}
        chosenSegment={route.params?.segment}
        onSelectSegment={segment => navigation.setParams({segment})}
      />
    );
  }
  return shopQuery.data ? (
    <ShopIntroductionScreen />
  ) : (
    <LoadingScreen title={t('seller.title')} query={shopQuery} skeleton={<RowListSkeleton />} />
  );
}

interface DashboardProps {
  shop: SellerShopResponse;
  chosenSegment: SellerSegment | undefined;
  onSelectSegment: (segment: SellerSegment) => void;
}

function Dashboard({shop, chosenSegment, onSelectSegment}: DashboardProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const [defaultSegment] = useState<SellerSegment>(
    shop.unshippedOrderCount > 0 ? 'orders' : 'products',
  );
  const segment = SEGMENTS.find(value => value === chosenSegment) ?? defaultSegment;
  const [analyticsDays, setAnalyticsDays] = useState<PeriodDays>(30);
  const header = <ShopStatus shop={shop} />;

  function renderMainButton() {
    if (segment === 'products') {
      return (
        <View style={tw`flex-row gap-2`}>
          <Button
            variant="secondary"
            label={t('productImport.open')}
            onPress={() => navigation.navigate('Import')}
          />
          <Button
            icon={Plus}
            label={t('productEditor.new')}
            onPress={() => navigation.navigate('NewProduct')}
            style={tw`flex-1`}
          />
        </View>
      );
    }
    return segment === 'analytics' && <ExportSalesButton days={analyticsDays} />;
  }

  return (
    <Screen
      title={shop.name}
      offlineMessage={t('common.formOffline')}
      headerEnd={
        <IconButton
          icon={Settings}
          label={t('shopSetup.settings')}
          onPress={() => navigation.navigate('ShopSettings')}
        />
      }
      bottomBar={renderMainButton()}>
      <View style={tw`px-4 pt-3`}>
        <SegmentedControl
          label={t('seller.title')}
          options={SEGMENTS.map(value => ({
            value,
            label: t(`${value}.title`),
            count: value === 'orders' ? shop.unshippedOrderCount : 0,
          }))}
          selectedValue={segment}
          onSelect={onSelectSegment}
        />
      </View>
      {segment === 'orders' && (
        <SellerOrders header={header} startsWithUnshipped={shop.unshippedOrderCount > 0} />
      )}
      {segment === 'products' && <SellerProducts header={header} />}
      {segment === 'reviews' && <SellerReviews shopId={shop.id} />}
      {segment === 'analytics' && (
        <SellerAnalytics days={analyticsDays} onSelectDays={setAnalyticsDays} />
      )}
    </Screen>
  );
}
