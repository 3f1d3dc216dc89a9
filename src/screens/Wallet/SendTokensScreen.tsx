import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {reloadWallet} from '../../api/commerceCache';
import {isRetryable} from '../../api/errors';
import {sendTokens, type UserSummaryResponse, type WalletResponse} from '../../api/generated';
import {getProfileOptions} from '../../api/generated/@tanstack/react-query.gen';
import {FormScreen} from '../../components/layout/FormScreen';
import {LoadingScreen} from '../../components/layout/LoadingScreen';
import {PriceField} from '../../components/product/PriceField';
import {BalanceSummary} from '../../components/token/BalanceSummary';
import {Avatar} from '../../components/ui/Avatar';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {Text} from '../../components/ui/Text';
import {TextField} from '../../components/ui/TextField';
import {MAX_TRANSFER_NOTE_GRAPHEMES, TRANSFER_TOKEN_RANGE} from '../../config/tokenLimits';
import {useTheme} from '../../context/ThemeContext';
import {useEditorExit} from '../../hooks/useEditorExit';
import {useIdempotentBody} from '../../hooks/useIdempotentBody';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {useTokenShortage, useWalletQuery} from '../../hooks/useWallet';
import type {RootScreenProps} from '../../navigation/types';
import {showToast} from '../../stores/toastStore';
import {getTextFieldProps, requireValue, submitWith} from '../../utils/forms';
import {parseWholeNumber} from '../../utils/numbers';
import {calculateCreatorShare, TOKEN_CURRENCY} from '../../utils/tokens';
import {omitValidFields, validateTextLength, validateWholeNumber} from '../../utils/validation';

const SUGGESTED_AMOUNTS = ['10', '25', '50', '100'] as const;

interface TransferValues {
  amount: string;
  note: string;
}

export function SendTokensScreen({route}: RootScreenProps<'SendTokens'>) {
  const {t} = useTranslation();
  const profileQuery = useQuery(getProfileOptions({path: route.params}));
  const walletQuery = useWalletQuery();

  return profileQuery.data && walletQuery.data ? (
    <TransferForm recipient={profileQuery.data} wallet={walletQuery.data} />
  ) : (
    <LoadingScreen
      title={t('sendTokens.title')}
      query={profileQuery.data ? walletQuery : profileQuery}
    />
  );
}

function useTransferForm(recipient: UserSummaryResponse) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const addIdempotencyKey = useIdempotentBody();
  const sendMutation = useMutation({
    mutationFn: ({amount, note}: TransferValues) => {
      const tokenCount = requireValue(parseWholeNumber(amount));
      return sendTokens({body: addIdempotencyKey({recipientId: recipient.id, tokenCount, note})});
    },
    onSuccess: () => showToast(t('sendTokens.sent', {name: recipient.displayName})),
    onSettled: () => reloadWallet(queryClient),
  });
  const form = useFormik<TransferValues>({
    initialValues: {amount: SUGGESTED_AMOUNTS[0], note: ''},
    validate: ({amount, note}) =>
      omitValidFields({
        amount: validateWholeNumber(amount, TRANSFER_TOKEN_RANGE),
        note: validateTextLength(note, MAX_TRANSFER_NOTE_GRAPHEMES),
      }),
    onSubmit: submitWith(sendMutation),
  });
  useEditorExit({hasChanges: form.values.note !== '', isSaved: sendMutation.isSuccess});

  // In these states the balance may already reflect this transfer, so it must not block a retry.
  const mayHaveBeenSent =
    sendMutation.isPending || sendMutation.isSuccess || isRetryable(sendMutation.error);
  return {form, mayHaveBeenSent};
}

function TransferForm({
  recipient,
  wallet,
}: {
  recipient: UserSummaryResponse;
  wallet: WalletResponse;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const {form, mayHaveBeenSent} = useTransferForm(recipient);
  const count = parseWholeNumber(form.values.amount) ?? 0;
  const price = mayHaveBeenSent ? 0 : count;
  const hasShortage = useTokenShortage(price) > 0;
  const shareLabel = t('sendTokens.share', {
    name: recipient.displayName,
    percent: wallet.creatorSharePercent,
  });

  return (
    <FormScreen
      title={t('sendTokens.title')}
      offlineMessage={t('wallet.offline')}
      submitLabel={hasShortage ? t('wallet.open') : t('sendTokens.submit', {count})}
      form={
        hasShortage
          ? {...form, handleSubmit: () => navigation.navigate('Wallet', {requiredBalance: count})}
          : form
      }>
      <View style={tw`items-center gap-2`}>
        <Avatar user={recipient} size={64} />
        <Text variant="profileName" style={tw`text-center`}>
          {recipient.displayName}
        </Text>
        <Text variant="handle" color="muted" style={tw`-mt-2`}>
          @{recipient.handle}
        </Text>
      </View>
      <SegmentedControl
        label={t('sendTokens.suggestions')}
        options={SUGGESTED_AMOUNTS.map(value => ({value, label: value}))}
        selectedValue={form.values.amount}
        onSelect={amount => form.setFieldValue('amount', amount)}
      />
      <PriceField
        {...getTextFieldProps(form, 'amount')}
        label={t('sendTokens.amountLabel')}
        currency={TOKEN_CURRENCY}
      />
      <TextField
        {...getTextFieldProps(form, 'note')}
        label={t('sendTokens.noteLabel')}
        placeholder={t('sendTokens.notePlaceholder')}
        maxGraphemes={MAX_TRANSFER_NOTE_GRAPHEMES}
      />
      <BalanceSummary
        price={price}
        rows={[{label: shareLabel, count: calculateCreatorShare(count, wallet)}]}
      />
    </FormScreen>
  );
}
