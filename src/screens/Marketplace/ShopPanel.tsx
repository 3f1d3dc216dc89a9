import {useQuery} from '@tanstack/react-query';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ShopResponse} from '../../api/generated';
import {getShopRatingOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Avatar} from '../../components/ui/Avatar';
import {Card} from '../../components/ui/Card';
import {Icon} from '../../components/ui/Icon';
import {Notice} from '../../components/ui/Notice';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {joinDetails} from '../../utils/details';
import {summarizeRatings} from '../../utils/ratings';

export function ShopPanel({shop}: {shop: ShopResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const ratingQuery = useQuery(getShopRatingOptions({path: {shopId: shop.id}}));
  const rating = summarizeRatings(ratingQuery.data?.ratingCounts ?? []);

  return (
    <Card style={tw`gap-3 p-4`}>
      <Touchable
        onPress={() => navigation.push('Profile', {userId: shop.owner.id})}
        style={tw`flex-row items-center gap-3.5`}>
        <Avatar user={shop.owner} size={68} />
        <View style={tw`flex-1`}>
          <Text role="heading" variant="profileName">
            {shop.name}
          </Text>
          <Text variant="handle" color="muted">
            {t('shop.byOwner', {name: shop.owner.displayName, country: shop.countryName})}
          </Text>
          {rating && (
            <View style={tw`mt-0.5 flex-row items-center gap-1`}>
              <Icon icon={Star} size={13} color="star" isFilled />
              <Text variant="secondary" color="muted">
                {joinDetails(rating.averageText, t('reviews.count', {count: rating.reviewCount}))}
              </Text>
            </View>
          )}
        </View>
      </Touchable>
      {shop.description !== '' && <Text>{shop.description}</Text>}
      {!shop.isOpen && (
        <Notice
          tone="warning"
          icon={CirclePause}
          title={t('shop.closedTitle')}
          message={t('errors.shop_closed')}
        />
      )}
    </Card>
  );
}
