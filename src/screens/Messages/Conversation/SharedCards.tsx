/** A message holds only the ID of what it shares, so each reader sees what they may see now. */
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {Image} from 'expo-image';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorCode} from '../../../api/errors';
import type {ImageResponse} from '../../../api/generated';
import {getPostOptions, getProductOptions} from '../../../api/generated/@tanstack/react-query.gen';
import {Skeleton, SkeletonBlock} from '../../../components/states/Skeleton';
import {Text} from '../../../components/ui/Text';
import {Touchable} from '../../../components/ui/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import {useApproximatePriceFormatter} from '../../../hooks/useRegionQueries';
import {useStackNavigation} from '../../../hooks/useStackNavigation';
import {joinDetails} from '../../../utils/details';
import {formatPrice} from '../../../utils/money';
import {AttachmentNotice} from './AttachmentNotice';

export function SharedPostCard({postId, onLongPress}: {postId: string; onLongPress: () => void}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return (
    <SharedCard
      query={useQuery(getPostOptions({path: {postId}}))}
      getContent={({author, caption, hobby, media}) => ({
        title: author.displayName,
        detail: caption || hobby.name,
        image: media[0]?.image,
      })}
      unavailableMessage={t('messages.postUnavailable')}
      onPress={() => navigation.push('Post', {postId})}
      onLongPress={onLongPress}
    />
  );
}

export function SharedProductCard({
  productId,
  onLongPress,
}: {
  productId: string;
  onLongPress: () => void;
}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const query = useQuery(getProductOptions({path: {productId}}));
  const formatApproximatePrice = useApproximatePriceFormatter();

  return (
    <SharedCard
      query={query}
      getContent={({title, priceMinor, currency, shopName, stock, cover}) => ({
        title,
        detail: joinDetails(
          stock === 0 ? t('products.status.sold_out') : formatPrice(priceMinor, currency),
          stock !== 0 && formatApproximatePrice(priceMinor, currency),
          shopName,
        ),
        image: cover,
      })}
      unavailableMessage={t('messages.productUnavailable')}
      onPress={() => navigation.push('Product', {productId})}
      onLongPress={onLongPress}
    />
  );
}

interface SharedCardProps<Item> {
  query: UseQueryResult<Item, unknown>;
  getContent: (item: Item) => {title: string; detail: string; image?: ImageResponse | null};
  unavailableMessage: string;
  onPress: () => void;
  onLongPress: () => void;
}

function SharedCard<Item>({
  query,
  getContent,
  unavailableMessage,
  onPress,
  onLongPress,
}: SharedCardProps<Item>) {
  const {t} = useTranslation();
  const {tw} = useTheme();

  if (getErrorCode(query.error) === 'not_found') {
    return <AttachmentNotice icon={EyeOff} message={unavailableMessage} />;
  }
  if (query.isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock style={tw`h-62 rounded-xl`} />
      </Skeleton>
    );
  }
  if (query.data === undefined) {
    return (
      <Touchable onPress={() => query.refetch()}>
        <AttachmentNotice icon={RefreshCw} message={t('messages.cardFailed')} />
      </Touchable>
    );
  }

  const {title, detail, image} = getContent(query.data);
  return (
    <Touchable
      onPress={onPress}
      onLongPress={onLongPress}
      style={tw`overflow-hidden rounded-xl bg-surface`}>
      {image && (
        <Image
          aria-hidden
          source={image.mediumUrl}
          placeholder={{thumbhash: image.thumbhash}}
          placeholderContentFit="cover"
          transition={150}
          style={tw`h-44 bg-fill`}
        />
      )}
      <View style={tw`px-2.5 py-2`}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={image ? 2 : 5}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}
