import Layers from 'lucide-react-native/icons/layers';
import {useTranslation} from 'react-i18next';

import type {ProductLinkResponse, ProjectLinkResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useApproximatePrice} from '../../hooks/useRegionQueries';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {joinDetails} from '../../utils/details';
import {formatPrice} from '../../utils/money';
import {getProductLabel} from '../product/productLabels';
import {Icon} from '../ui/Icon';
import {LinkBanner} from '../ui/LinkBanner';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

export function PostProjectLink({project}: {project: ProjectLinkResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  return (
    <Touchable
      aria-label={t('projects.named', {title: project.title})}
      onPress={() => navigation.push('Project', {projectId: project.id})}
      style={tw`-my-3 min-h-11 flex-row items-center gap-1.5 self-start px-3`}>
      <Icon icon={Layers} size={15} color="accent" />
      <Text variant="secondaryStrong" color="accent" numberOfLines={1} style={tw`shrink`}>
        {project.title}
      </Text>
    </Touchable>
  );
}

export function PostProductLink({postId, product}: {postId: string; product: ProductLinkResponse}) {
  const navigation = useStackNavigation();
  const approximatePrice = useApproximatePrice(product.priceMinor, product.currency);
  const details = [
    formatPrice(product.priceMinor, product.currency),
    approximatePrice,
    getProductLabel(product),
  ];
  return (
    <LinkBanner
      thumbnailUrls={product.thumbnailUrl ? [product.thumbnailUrl] : []}
      title={product.title}
      detail={joinDetails(...details)}
      onPress={() => navigation.push('Product', {productId: product.id, postId})}
    />
  );
}
