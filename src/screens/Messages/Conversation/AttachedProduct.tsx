import {useQuery} from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';

import {getProductOptions} from '../../../api/generated/@tanstack/react-query.gen';
import {Card} from '../../../components/ui/Card';
import {IconButton} from '../../../components/ui/IconButton';
import {Text} from '../../../components/ui/Text';
import {Thumbnail} from '../../../components/ui/Thumbnail';
import {useTheme} from '../../../context/ThemeContext';

export function AttachedProduct({productId, onRemove}: {productId: string; onRemove: () => void}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {data: product} = useQuery(getProductOptions({path: {productId}}));

  return (
    <Card style={tw`flex-row items-center gap-3 p-1.5`}>
      <Thumbnail url={product?.cover?.smallUrl} size={44} />
      <Text variant="bodyStrong" numberOfLines={1} style={tw`flex-1`}>
        {product?.title}
      </Text>
      <IconButton icon={X} variant="muted" label={t('messages.removeProduct')} onPress={onRemove} />
    </Card>
  );
}
