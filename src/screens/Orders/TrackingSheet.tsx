import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';

import {type OrderResponse, setOrderTracking, type TrackingRequest} from '../../api/generated';
import {FormSheet} from '../../components/ui/FormSheet';
import {TextField} from '../../components/ui/TextField';
import {MAX_CARRIER_GRAPHEMES, MAX_TRACKING_NO_GRAPHEMES} from '../../config/commerceLimits';
import {getTextFieldProps, submitWith} from '../../utils/forms';
import {omitValidFields, validateRequiredText} from '../../utils/validation';
import {setCachedOrder} from './orderCache';

interface TrackingSheetProps {
  order: Pick<OrderResponse, 'id'> & Partial<Pick<OrderResponse, 'carrier' | 'trackingNo'>>;
  isVisible: boolean;
  onClose: () => void;
}

export function TrackingSheet({order, isVisible, onClose}: TrackingSheetProps) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const saveMutation = useMutation({
    meta: {hasInlineError: true},
    mutationFn: (body: TrackingRequest) => setOrderTracking({path: {orderId: order.id}, body}),
    onSuccess: ({data}) => {
      setCachedOrder(queryClient, data);
      onClose();
    },
  });
  const form = useFormik<TrackingRequest>({
    initialValues: {carrier: order.carrier ?? '', trackingNo: order.trackingNo ?? ''},
    enableReinitialize: true,
    validate: ({carrier, trackingNo}) =>
      omitValidFields({
        carrier: validateRequiredText(carrier, MAX_CARRIER_GRAPHEMES, t('orders.carrierRequired')),
        trackingNo: validateRequiredText(
          trackingNo,
          MAX_TRACKING_NO_GRAPHEMES,
          t('orders.trackingNoRequired'),
        ),
      }),
    onSubmit: submitWith(saveMutation),
  });

  return (
    <FormSheet
      isVisible={isVisible}
      title={t('orders.tracking')}
      submitLabel={t(order.trackingNo ? 'common.save' : 'orders.ship')}
      mutation={saveMutation}
      onSubmit={form.handleSubmit}
      onClose={onClose}>
      <TextField
        {...getTextFieldProps(form, 'carrier')}
        label={t('orders.carrierLabel')}
        autoCapitalize="words"
      />
      <TextField
        {...getTextFieldProps(form, 'trackingNo')}
        label={t('orders.trackingNoLabel')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
