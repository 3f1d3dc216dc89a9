import {Image} from 'expo-image';
import Star from 'lucide-react-native/icons/star';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import type {ProductCardResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useApproximatePrice} from '../../hooks/useRegionQueries';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {joinDetails} from '../../utils/details';
import {summarizeRatings} from '../../utils/ratings';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';
import {OverlayLabel} from '../ui/OverlayLabel';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {Price} from './Price';
import {getProductLabel} from './productLabels';

export const PRODUCT_COVER_ASPECT_RATIO = 1.05;

interface ProductCardProps {
  product: ProductCardResponse;
  onOpen?: () => void;
  style: StyleProp<ViewStyle>;
}

export function ProductCard({product, onOpen, style}: ProductCardProps) {
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const {id, cover, priceMinor, currency} = product;
  const approximatePrice = useApproximatePrice(priceMinor, currency);
  const rating = summarizeRatings(product.ratingCounts);
  const label = getProductLabel(product);

  function openProduct() {
    onOpen?.();
    navigation.push('Product', {productId: id});
  }

  return (
    <Touchable onPress={openProduct} style={style}>
      <Card style={tw`grow`}>
        <Image
          aria-hidden
          source={cover?.smallUrl}
          placeholder={cover && {thumbhash: cover.thumbhash}}
          placeholderContentFit="cover"
          recyclingKey={id}
          transition={150}
          style={[tw`bg-fill`, {aspectRatio: PRODUCT_COVER_ASPECT_RATIO}]}
        />
        <View style={tw`grow gap-0.5 p-2.5`}>
          <Text variant="bodyStrong" numberOfLines={2} style={tw`text-sm`}>
            {product.title}
          </Text>
          <View style={tw`flex-row items-center gap-1`}>
            {rating && <Icon icon={Star} size={12} color="star" isFilled />}
            <Text variant="secondary" color="muted" numberOfLines={1} style={tw`shrink`}>
              {joinDetails(rating?.averageText, product.shopName)}
            </Text>
          </View>
          <View style={tw`mt-auto flex-row flex-wrap items-baseline gap-x-1.5`}>
            <Price variant="price" amountMinor={priceMinor} currency={currency} />
            <Text variant="caption" color="muted" style={tw`text-[11px]`}>
              {approximatePrice}
            </Text>
          </View>
        </View>
        {label && <OverlayLabel text={label} style={tw`start-2 top-2`} />}
      </Card>
    </Touchable>
  );
}
