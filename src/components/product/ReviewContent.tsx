import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ReviewResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatDate} from '../../utils/dates';
import {Avatar} from '../ui/Avatar';
import {Pill} from '../ui/Pill';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {Stars} from './Stars';

export function ReviewContent({
  review,
  showsProduct,
}: {
  review: ReviewResponse;
  showsProduct: boolean;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const {author, body, sellerReply} = review;

  return (
    <View role="listitem" style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <Stars rating={review.rating} />
        {review.verified && <Pill tone="success" icon={BadgeCheck} label={t('reviews.verified')} />}
      </View>
      {showsProduct && <Text variant="bodyStrong">{review.productTitle}</Text>}
      {body !== '' && <Text>{body}</Text>}
      <Touchable
        hitSlop={12}
        onPress={() => navigation.push('Profile', {userId: author.id})}
        style={tw`flex-row items-center gap-1.5 self-start`}>
        <Avatar user={author} size={20} />
        <Text variant="secondary" color="muted" style={tw`shrink`}>
          {author.handle} · {formatDate(review.createdAt)}
        </Text>
      </Touchable>
      {sellerReply !== null && (
        <View style={tw`gap-0.5 rounded-xl bg-fill p-3`}>
          <Text variant="secondaryStrong">{t('reviews.sellerReply')}</Text>
          <Text variant="secondary">{sellerReply}</Text>
        </View>
      )}
    </View>
  );
}
