import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useFormik} from 'formik';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {reloadOrders, reloadReviews} from '../../api/commerceCache';
import {createReview, type OrderItemResponse} from '../../api/generated';
import {getOrderOptions} from '../../api/generated/@tanstack/react-query.gen';
import {FormScreen} from '../../components/layout/FormScreen';
import {LoadingScreen} from '../../components/layout/LoadingScreen';
import {Card} from '../../components/ui/Card';
import {FieldNote} from '../../components/ui/FieldError';
import {Icon} from '../../components/ui/Icon';
import {Text} from '../../components/ui/Text';
import {TextField} from '../../components/ui/TextField';
import {Thumbnail} from '../../components/ui/Thumbnail';
import {Touchable} from '../../components/ui/Touchable';
import {MAX_REVIEW_GRAPHEMES} from '../../config/commerceLimits';
import {useTheme} from '../../context/ThemeContext';
import {useEditorExit} from '../../hooks/useEditorExit';
import type {RootScreenProps} from '../../navigation/types';
import {showToast} from '../../stores/toastStore';
import {getFieldError, getTextFieldProps, submitWith} from '../../utils/forms';
import {RATINGS} from '../../utils/ratings';
import {omitValidFields, validateTextLength} from '../../utils/validation';

interface ReviewValues {
  /** 0 until the member has chosen. */
  rating: 0 | (typeof RATINGS)[number];
  body: string;
}

export function WriteReviewScreen({route}: RootScreenProps<'WriteReview'>) {
  const {t} = useTranslation();
  const {orderId, productId} = route.params;
  const orderQuery = useQuery(getOrderOptions({path: {orderId}}));
  const reviewedItem = orderQuery.data?.items.find(item => item.productId === productId);

  return reviewedItem ? (
    <ReviewForm orderId={orderId} item={reviewedItem} />
  ) : (
    <LoadingScreen title={t('reviews.write')} query={orderQuery} />
  );
}

function ReviewForm({orderId, item}: {orderId: string; item: OrderItemResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const queryClient = useQueryClient();
  const saveMutation = useMutation({
    mutationFn: (values: ReviewValues) =>
      createReview({path: {orderId}, body: {...values, productId: item.productId}}),
    onSuccess: () => showToast(t('reviews.thanks')),
    onSettled: () => {
      reloadOrders(queryClient);
      reloadReviews(queryClient);
    },
  });
  const form = useFormik<ReviewValues>({
    initialValues: {rating: 0, body: ''},
    validate: ({rating, body}) =>
      omitValidFields({
        rating: rating === 0 ? t('reviews.ratingRequired') : undefined,
        body: validateTextLength(body, MAX_REVIEW_GRAPHEMES),
      }),
    onSubmit: submitWith(saveMutation),
  });
  useEditorExit({hasChanges: form.dirty, isSaved: saveMutation.isSuccess});
  const {rating} = form.values;

  return (
    <FormScreen title={t('reviews.write')} submitLabel={t('reviews.submit')} form={form}>
      <Card style={tw`items-center gap-2 p-4`}>
        <Thumbnail url={item.thumbnailUrl} size={96} />
        <Text variant="profileName" style={tw`text-center`}>
          {item.title}
        </Text>
        <View role="radiogroup" aria-label={t('reviews.ratingLabel')} style={tw`flex-row`}>
          {RATINGS.map(value => (
            <Touchable
              key={value}
              role="radio"
              aria-label={t('reviews.starCount', {count: value})}
              aria-checked={value === rating}
              onPress={() => form.setFieldValue('rating', value)}
              style={tw`size-12 items-center justify-center`}>
              <Icon
                icon={Star}
                size={34}
                color={value <= rating ? 'star' : 'muted'}
                isFilled={value <= rating}
              />
            </Touchable>
          ))}
        </View>
        <FieldNote
          hint={t(`reviews.ratingHints.${rating}`)}
          error={getFieldError(form, 'rating')}
        />
      </Card>
      <TextField
        {...getTextFieldProps(form, 'body')}
        label={t('reviews.bodyLabel')}
        placeholder={t('reviews.bodyPlaceholder')}
        hint={t('reviews.bodyHint')}
        maxGraphemes={MAX_REVIEW_GRAPHEMES}
        multiline
      />
    </FormScreen>
  );
}
