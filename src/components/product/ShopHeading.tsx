import type {ShopSummaryResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {Avatar} from '../ui/Avatar';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

export function ShopHeading({shop}: {shop: Pick<ShopSummaryResponse, 'id' | 'name' | 'owner'>}) {
  const {tw} = useTheme();
  const navigation = useStackNavigation();

  return (
    <Touchable
      hitSlop={10}
      onPress={() => navigation.push('Shop', {shopId: shop.id})}
      style={tw`flex-row items-center gap-2 self-start`}>
      <Avatar user={shop.owner} size={24} />
      <Text variant="bodyStrong" style={tw`shrink`}>
        {shop.name}
      </Text>
    </Touchable>
  );
}
