import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {getErrorMessage} from '../../api/errors';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {BarNotice} from './BarNotice';
import {Button} from './Button';
import {FieldError} from './FieldError';
import {Sheet} from './Sheet';

interface FormSheetProps extends ComponentProps<typeof Sheet> {
  submitLabel: string;
  /** It needs `meta.hasInlineError`, because the sheet would cover a toast. */
  mutation: {isPending: boolean; error: Error | null};
  disabled?: boolean;
  onSubmit: () => void;
}

/** A sheet with a few fields and the button that submits them. */
export function FormSheet({
  submitLabel,
  mutation,
  disabled,
  onSubmit,
  children,
  ...sheetProps
}: FormSheetProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();

  return (
    <Sheet closeLabel={t('common.cancel')} {...sheetProps}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-4 p-4 pt-2`}>
        {children}
        <FieldError message={mutation.error && getErrorMessage(mutation.error)} />
        {!isOnline && <BarNotice icon={WifiOff} message={t('common.sheetOffline')} />}
        <Button
          label={submitLabel}
          isBusy={mutation.isPending}
          disabled={disabled || !isOnline}
          onPress={onSubmit}
        />
      </ScrollView>
    </Sheet>
  );
}
