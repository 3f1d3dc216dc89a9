import CirclePause from 'lucide-react-native/icons/circle-pause';
import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {SellerShopResponse} from '../../api/generated';
import {Button} from '../../components/ui/Button';
import {ListGroup} from '../../components/ui/ListRow';
import {Notice} from '../../components/ui/Notice';
import {useTheme} from '../../context/ThemeContext';
import {PayoutAccountRow, ShippingOptionsRow} from '../ShopSetup/SetupRows';
import {usePauseShop} from '../ShopSetup/usePauseShop';

/** Says why the shop takes no orders, and leads to what is missing. */
export function ShopStatus({shop}: {shop: SellerShopResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const pauseMutation = usePauseShop();

  if (shop.isOpen && !shop.needsShippingOption) {
    return null;
  }
  return (
    <View style={tw`gap-2 px-4 pb-3`}>
      {shop.isPaused ? (
        <Notice
          tone="warning"
          icon={CirclePause}
          title={t('seller.pausedTitle')}
          message={t('shopSetup.pauseHint')}
          action={
            <Button
              isCompact
              label={t('seller.resume')}
              isBusy={pauseMutation.isPending}
              onPress={() => pauseMutation.mutate(false)}
            />
          }
        />
      ) : (
        <>
          <Notice
            tone="accent"
            icon={Store}
            title={t('seller.setupTitle')}
            message={t('seller.setupMessage')}
          />
          <ListGroup>
            <PayoutAccountRow shop={shop} />
            <ShippingOptionsRow shop={shop} />
          </ListGroup>
        </>
      )}
    </View>
  );
}
