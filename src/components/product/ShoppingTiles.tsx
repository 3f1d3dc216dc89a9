import {useTranslation} from 'react-i18next';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {Tile} from '../ui/Tile';

interface ShoppingTilesProps {
  savedSegment: 'posts' | 'products';
  style?: StyleProp<ViewStyle>;
}

export function ShoppingTiles({savedSegment, style}: ShoppingTilesProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();

  return (
    <View style={[tw`flex-row gap-2`, style]}>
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
      <Tile
        emoji="🔖"
        label={t('profile.savedTitle')}
        onPress={() => navigation.navigate('Saved', {segment: savedSegment})}
        style={tw`flex-1`}
      />
      <Tile
        emoji="🏪"
        label={t('seller.title')}
        onPress={() => navigation.navigate('SellerDashboard')}
        style={tw`flex-1`}
      />
    </View>
  );
}
