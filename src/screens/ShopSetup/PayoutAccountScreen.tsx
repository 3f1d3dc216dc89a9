import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {SellerShopResponse} from '../../api/generated';
import {FormScreen} from '../../components/layout/FormScreen';
import {Screen} from '../../components/layout/Screen';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Icon} from '../../components/ui/Icon';
import {Notice} from '../../components/ui/Notice';
import {Text} from '../../components/ui/Text';
import {TextField} from '../../components/ui/TextField';
import {useTheme} from '../../context/ThemeContext';
import {getTextFieldProps} from '../../utils/forms';
import {OwnShopLoader} from './OwnShopLoader';
import {TONE_BY_PAYOUT_STATUS} from './SetupRows';
import {usePayoutAccountForm} from './usePayoutAccountForm';

const ICON_BY_STATUS = {
  none: Landmark,
  pending: Hourglass,
  verified: BadgeCheck,
  rejected: CircleAlert,
};

export function PayoutAccountScreen() {
  const {t} = useTranslation();
  return (
    <OwnShopLoader title={t('payoutAccount.title')}>
      {shop => <PayoutAccount shop={shop} />}
    </OwnShopLoader>
  );
}

function PayoutAccount({
  shop: {payoutStatus, payoutAccountLastDigits},
}: {
  shop: SellerShopResponse;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [isReplacing, setIsReplacing] = useState(false);
  const form = usePayoutAccountForm(() => setIsReplacing(false));
  const needsAccount = payoutStatus === 'none' || payoutStatus === 'rejected';

  const statusNotice = (
    <Notice
      tone={TONE_BY_PAYOUT_STATUS[payoutStatus]}
      icon={ICON_BY_STATUS[payoutStatus]}
      title={t(`payoutAccount.status.${payoutStatus}.title`)}
      message={t(`payoutAccount.status.${payoutStatus}.message`)}
    />
  );

  if (!needsAccount && !isReplacing) {
    return (
      <Screen
        title={t('payoutAccount.title')}
        bottomBar={
          <Button
            variant="secondary"
            label={t('payoutAccount.replace')}
            onPress={() => setIsReplacing(true)}
          />
        }>
        <View style={tw`gap-3 p-4`}>
          {statusNotice}
          <Card style={tw`flex-row items-center gap-3 p-4`}>
            <Icon icon={Landmark} />
            <Text variant="bodyStrong" style={tw`flex-1`}>
              {t('payoutAccount.endingIn', {digits: payoutAccountLastDigits ?? ''})}
            </Text>
          </Card>
        </View>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('payoutAccount.title')}
      submitLabel={t('payoutAccount.submit')}
      form={form}>
      {needsAccount ? statusNotice : <Text color="muted">{t('payoutAccount.replaceMessage')}</Text>}
      <TextField
        {...getTextFieldProps(form, 'holderName')}
        label={t('payoutAccount.holderNameLabel')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        {...getTextFieldProps(form, 'accountNumber')}
        label={t('payoutAccount.accountNumberLabel')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        {...getTextFieldProps(form, 'bankCode')}
        label={t('payoutAccount.bankCodeLabel')}
        hint={t('payoutAccount.bankCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
