import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {updateCachedItem} from '../../api/cacheUpdates';
import {replyToReview, type ReviewResponse} from '../../api/generated';
import {ShopReviewList} from '../../components/product/ReviewList';
import {Button} from '../../components/ui/Button';
import {FormSheet} from '../../components/ui/FormSheet';
import {TextField} from '../../components/ui/TextField';
import {MAX_REVIEW_GRAPHEMES} from '../../config/commerceLimits';
import {useTheme} from '../../context/ThemeContext';
import {useSubjectSheet} from '../../hooks/useSheet';
import {validateTextLength} from '../../utils/validation';

export function SellerReviews({shopId}: {shopId: string}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {subject: selectedReview, openSheet, sheetState} = useSubjectSheet<ReviewResponse>();

  return (
    <>
      <ShopReviewList
        shopId={shopId}
        renderAction={review => (
          <Button
            isCompact
            variant={review.sellerReply ? 'outlined' : 'tinted'}
            label={t(review.sellerReply ? 'reviews.editReply' : 'comments.reply')}
            onPress={() => openSheet(review)}
            style={tw`-mb-1 self-start`}
          />
        )}
      />
      {selectedReview && (
        <ReplySheet key={selectedReview.id} review={selectedReview} {...sheetState} />
      )}
    </>
  );
}

interface ReplySheetProps {
  review: ReviewResponse;
  isVisible: boolean;
  onClose: () => void;
}

function ReplySheet({review, isVisible, onClose}: ReplySheetProps) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const [sellerReply, setSellerReply] = useState(review.sellerReply ?? '');
  const error = validateTextLength(sellerReply, MAX_REVIEW_GRAPHEMES);
  const isEmpty = sellerReply.trim() === '';
  const replyMutation = useMutation({
    meta: {hasInlineError: true},
    mutationFn: () => replyToReview({path: {reviewId: review.id}, body: {sellerReply}}),
    onSuccess: ({data}) => {
      updateCachedItem(queryClient, data.id, data);
      onClose();
    },
  });

  return (
    <FormSheet
      isVisible={isVisible}
      title={t('comments.replyTo', {name: review.author.displayName})}
      submitLabel={t(isEmpty && review.sellerReply ? 'reviews.deleteReply' : 'reviews.submitReply')}
      mutation={replyMutation}
      disabled={error !== undefined || (isEmpty && !review.sellerReply)}
      onSubmit={replyMutation.mutate}
      onClose={onClose}>
      <TextField
        label={t('reviews.replyLabel')}
        hint={t('reviews.replyHint')}
        value={sellerReply}
        error={error}
        maxGraphemes={MAX_REVIEW_GRAPHEMES}
        multiline
        onChangeText={setSellerReply}
      />
    </FormSheet>
  );
}
