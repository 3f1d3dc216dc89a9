import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CheckoutResponse} from '../../api/generated';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Icon} from '../../components/ui/Icon';
import {ListGroup} from '../../components/ui/ListRow';
import {Notice} from '../../components/ui/Notice';
import {SelectionIcon} from '../../components/ui/SelectionIcon';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatPrice} from '../../utils/money';

export function DeliveryAddressCard({checkout: {address, shop}}: {checkout: CheckoutResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();

  return (
    <Card style={tw`pb-4 pt-1`}>
      <View style={tw`min-h-11 flex-row items-center ps-4`}>
        <Text role="heading" variant="bodyStrong" style={tw`flex-1`}>
          {t('checkout.deliverTo')}
        </Text>
        {address && (
          <Button
            isCompact
            variant="plain"
            label={t('common.change')}
            onPress={() => navigation.navigate('Addresses', {shopId: shop.id})}
          />
        )}
      </View>
      {address ? (
        <View style={tw`flex-row gap-2.5 px-4`}>
          <Icon icon={MapPin} color="muted" />
          <Text color="muted" style={tw`flex-1`}>
            {address.label}
          </Text>
        </View>
      ) : (
        <Button
          variant="tinted"
          icon={MapPin}
          label={t('addresses.add')}
          onPress={() => navigation.navigate('AddressForm')}
          style={tw`mx-4`}
        />
      )}
    </Card>
  );
}

interface ShippingChoicesProps {
  checkout: CheckoutResponse;
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

export function ShippingChoices({checkout, selectedId, onSelect}: ShippingChoicesProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {address, shop, shippingQuotes} = checkout;

  if (!address) {
    return null;
  }
  if (shippingQuotes.length === 0) {
    return (
      <Notice
        tone="warning"
        icon={Truck}
        title={t('checkout.noShippingTitle')}
        message={t('checkout.noShippingMessage', {name: shop.name})}
      />
    );
  }
  return (
    <ListGroup>
      {shippingQuotes.map(({id, name, shippingMinor}) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={tw`flex-row items-center gap-3 px-4 py-3`}>
          <SelectionIcon isSelected={id === selectedId} />
          <View style={tw`flex-1`}>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="secondary" color="muted">
              {t('shop.shipsWithin', {count: shop.processingDays})}
            </Text>
          </View>
          <Text variant="bodyStrong">{formatPrice(shippingMinor, shop.currency)}</Text>
        </Touchable>
      ))}
    </ListGroup>
  );
}
