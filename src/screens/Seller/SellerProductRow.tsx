import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ProductStatus, SellerProductResponse} from '../../api/generated';
import {ModerationPill} from '../../components/moderation/ModerationNotice';
import {Card} from '../../components/ui/Card';
import {MenuButton} from '../../components/ui/MenuButton';
import {Pill, type PillTone} from '../../components/ui/Pill';
import {Text} from '../../components/ui/Text';
import {Thumbnail} from '../../components/ui/Thumbnail';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatPrice} from '../../utils/money';
import {StockEditor} from './StockEditor';
import {useProductMenuActions} from './useProductMenuActions';

// The most important is first.
const NOTABLE_MEDIA_STATUSES = ['failed', 'held', 'processing'] as const;

const TONE_BY_STATUS: Record<ProductStatus | 'unavailable', PillTone> = {
  unavailable: 'muted',
  draft: 'muted',
  active: 'success',
  sold_out: 'warning',
  archived: 'muted',
};

export function SellerProductRow({product}: {product: SellerProductResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const menuActions = useProductMenuActions(product);
  const {id: productId, title, status, stock, cover, mediaStatuses} = product;
  const isWaitingForMedia = status === 'active' && !product.isProcessed;
  const displayedStatus = status === 'active' && !product.isForSale ? 'unavailable' : status;
  const mediaStatus = NOTABLE_MEDIA_STATUSES.find(value => mediaStatuses.includes(value));

  return (
    <Card style={tw`mx-4 mb-2`}>
      <View style={tw`flex-row items-center`}>
        <Touchable
          onPress={() => navigation.navigate('EditProduct', {productId})}
          style={tw`flex-1 flex-row items-center gap-3 py-3 ps-3`}>
          <Thumbnail url={cover?.smallUrl} size={56} />
          <View style={tw`flex-1 gap-1`}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
              <Text color="muted">{formatPrice(product.priceMinor, product.currency)}</Text>
              <ModerationPill state={product.moderationState} />
              {!isWaitingForMedia && product.moderationState === 'visible' && (
                <Pill
                  tone={TONE_BY_STATUS[displayedStatus]}
                  label={t(`products.status.${displayedStatus}`)}
                />
              )}
              {mediaStatus && (
                <Pill
                  tone={mediaStatus === 'failed' ? 'danger' : 'warning'}
                  label={t(`seller.mediaStatuses.${mediaStatus}`)}
                />
              )}
            </View>
          </View>
        </Touchable>
        <MenuButton label={t('seller.productOptions', {title})} actions={menuActions} />
      </View>
      {stock !== null && <StockEditor product={{...product, stock}} />}
    </Card>
  );
}
