import type {LucideIcon} from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ShopResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {joinDetails} from '../../utils/details';
import {describeShippingPrices} from '../../utils/shipping';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';

export function ShopPolicies({shop}: {shop: ShopResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const country = shop.countryName;

  return (
    <View style={tw`gap-3`}>
      <PolicyRow
        icon={MapPin}
        title={t('shop.shipsFrom', {country})}
        detail={t('shop.shipsWithin', {count: shop.processingDays})}
      />
      {shop.shippingOptions.map(option => (
        <PolicyRow
          key={option.id}
          icon={Truck}
          title={joinDetails(option.name, t(`shop.zones.${option.zone}`, {country}))}
          detail={describeShippingPrices(option, shop.currency)}
        />
      ))}
      <PolicyRow
        icon={Undo2}
        title={t('shop.returns')}
        detail={shop.returnPolicy || t('shop.noReturnPolicy')}
      />
    </View>
  );
}

function PolicyRow({icon, title, detail}: {icon: LucideIcon; title: string; detail: string}) {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row gap-3`}>
      <Icon icon={icon} color="muted" />
      <View style={tw`flex-1`}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}
