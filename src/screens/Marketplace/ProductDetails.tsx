import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ProductResponse} from '../../api/generated';
import {HobbyLink} from '../../components/hobby/HobbyLink';
import {PhotoCarousel} from '../../components/media/PhotoCarousel';
import {ModerationNotice} from '../../components/moderation/ModerationNotice';
import {Price} from '../../components/product/Price';
import {getProductLabel} from '../../components/product/productLabels';
import {ShopPolicies} from '../../components/product/ShopPolicies';
import {Skeleton, SkeletonBlock} from '../../components/states/Skeleton';
import {Avatar} from '../../components/ui/Avatar';
import {Button} from '../../components/ui/Button';
import {Pill} from '../../components/ui/Pill';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useOpenConversation} from '../../hooks/useOpenConversation';
import {useApproximatePrice} from '../../hooks/useRegionQueries';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {joinDetails} from '../../utils/details';
import {summarizeShipping} from '../../utils/shipping';
import {CommunityPostsSection} from './CommunityPosts';
import {ProductContents} from './ProductContents';
import {ProductReviewsSection} from './ProductReviews';
import {ProjectLinkBanner} from './ProjectLinkBanner';

const PHOTO_ASPECT_RATIO = 1;

export function ProductDetails({product}: {product: ProductResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {title, description, priceMinor, currency, status} = product;
  const approximatePrice = useApproximatePrice(priceMinor, currency);
  const isPhysical = product.type === 'physical';
  const isUnlisted = status === 'draft' || status === 'archived';
  const statusLabel = isUnlisted ? t(`products.status.${status}`) : getProductLabel(product);

  return (
    <>
      <View style={tw`min-h-14`}>
        <PhotoCarousel
          media={product.media.filter(item => item.image)}
          defaultAltText={title}
          aspectRatio={PHOTO_ASPECT_RATIO}
          isFullBleed
        />
      </View>
      <View style={tw`gap-3 p-4 pb-2`}>
        <ModerationNotice state={product.moderationState} />
        <View style={tw`gap-1`}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
            <Price variant="heading" amountMinor={priceMinor} currency={currency} />
            <Text variant="secondary" color="muted" style={tw`grow`}>
              {approximatePrice}
            </Text>
            {statusLabel && (
              <Pill
                tone={isPhysical && status === 'active' ? 'warning' : 'muted'}
                label={statusLabel}
              />
            )}
          </View>
          {isPhysical && (
            <Text variant="secondary" color="muted">
              {summarizeShipping(product.shop)}
            </Text>
          )}
        </View>
        <SellerRow product={product} />
        {product.projectId !== null && <ProjectLinkBanner projectId={product.projectId} />}
        {description !== '' && <Text selectable>{description}</Text>}
        <View style={tw`flex-row`}>
          <HobbyLink hobby={product.hobby} />
        </View>
      </View>
      {!isPhysical && <ProductContents product={product} />}
      <CommunityPostsSection productId={product.id} />
      <ProductReviewsSection product={product} />
      {isPhysical && (
        <>
          <SectionHeader title={t('shop.policies')} />
          <View style={tw`px-4`}>
            <ShopPolicies shop={product.shop} />
          </View>
        </>
      )}
    </>
  );
}

function SellerRow({product: {id: productId, shop, type}}: {product: ProductResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const isOwn = useAccount().id === shop.owner.id;
  const conversationMutation = useOpenConversation(conversationId =>
    navigation.navigate('Conversation', {conversationId, productId}, {pop: true}),
  );

  return (
    <View style={tw`flex-row items-center gap-2`}>
      <Touchable
        onPress={() => navigation.push('Shop', {shopId: shop.id})}
        style={tw`min-h-11 flex-1 flex-row items-center gap-2.5`}>
        <Avatar user={shop.owner} size={40} />
        <View style={tw`flex-1`}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {shop.name}
          </Text>
          <Text variant="secondary" color="muted">
            {type === 'physical'
              ? joinDetails(t('shop.shipsWithin', {count: shop.processingDays}), shop.countryName)
              : t('library.instant')}
          </Text>
        </View>
      </Touchable>
      {!isOwn && (
        <Button
          isCompact
          variant="outlined"
          label={t('profile.message')}
          isBusy={conversationMutation.isPending}
          onPress={() => conversationMutation.mutate(shop.owner.id)}
        />
      )}
    </View>
  );
}

export function ProductSkeleton() {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-1 bg-card`}>
      <Skeleton>
        <SkeletonBlock style={[tw`rounded-none`, {aspectRatio: PHOTO_ASPECT_RATIO}]} />
        <View style={tw`gap-4 p-4`}>
          <SkeletonBlock style={tw`h-6 w-2/3`} />
          <SkeletonBlock style={tw`h-4 w-1/3`} />
          <SkeletonBlock style={tw`h-10`} />
          <SkeletonBlock style={tw`h-3`} />
          <SkeletonBlock style={tw`h-3 w-5/6`} />
        </View>
      </Skeleton>
    </View>
  );
}
