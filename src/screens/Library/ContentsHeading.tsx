import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ProductContentsResponse} from '../../api/generated';
import {formatContentCount} from '../../components/product/productLabels';
import {Button} from '../../components/ui/Button';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {joinDetails} from '../../utils/details';

export function ContentsHeading({
  details: {product, orderId, isReviewed},
}: {
  details: ProductContentsResponse;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();

  return (
    <View style={tw`gap-1`}>
      <Text role="heading" variant="title">
        {product.title}
      </Text>
      <Text color="muted">{joinDetails(product.shopName, formatContentCount(product))}</Text>
      {orderId !== null && (
        <View style={tw`flex-row flex-wrap gap-x-2`}>
          {!isReviewed && (
            <Button
              isCompact
              variant="tinted"
              icon={Star}
              label={t('reviews.write')}
              onPress={() => navigation.navigate('WriteReview', {orderId, productId: product.id})}
            />
          )}
          <Button
            isCompact
            variant="outlined"
            label={t('library.viewOrder')}
            onPress={() => navigation.navigate('Order', {orderId}, {pop: true})}
          />
        </View>
      )}
    </View>
  );
}
