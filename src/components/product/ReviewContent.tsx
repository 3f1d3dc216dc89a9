import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ReviewResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {createReportAction} from '../../stores/reportStore';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/details';
import {getShortName} from '../../utils/names';
import {ModerationPill} from '../moderation/ModerationNotice';
import {Avatar} from '../ui/Avatar';
import {IconButton} from '../ui/IconButton';
import {Pill} from '../ui/Pill';
import {Quote} from '../ui/Quote';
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
  const isOwn = useAccount().id === author.id;

  return (
    <View role="group" style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <Stars rating={review.rating} />
        {review.verified && <Pill tone="success" icon={BadgeCheck} label={t('reviews.verified')} />}
      </View>
      {showsProduct && <Text variant="bodyStrong">{review.productTitle}</Text>}
      {body !== '' && <Text>{body}</Text>}
      <View style={tw`flex-row items-center justify-between gap-2`}>
        <Touchable
          hitSlop={12}
          onPress={
            author.isDeleted ? undefined : () => navigation.push('Profile', {userId: author.id})
          }
          style={tw`shrink flex-row items-center gap-1.5`}>
          <Avatar user={author} size={20} />
          <Text variant="secondary" color="muted" style={tw`shrink`}>
            {joinDetails(getShortName(author), formatDate(review.createdAt))}
          </Text>
        </Touchable>
        {isOwn ? (
          <ModerationPill state={review.moderationState} />
        ) : (
          <IconButton
            {...createReportAction('review', review.id)}
            variant="muted"
            style={tw`-m-3`}
          />
        )}
      </View>
      <Quote title={t('reviews.sellerReply')} text={sellerReply ?? ''} />
    </View>
  );
}
