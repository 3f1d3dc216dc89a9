import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {useSheet} from '../../hooks/useSheet';
import {FieldNote} from './FieldError';
import {Icon} from './Icon';
import {type Option, OptionSheet} from './OptionSheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SelectFieldProps {
  label: string;
  options: Option<string>[];
  /** Empty until an option is chosen. */
  value: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
  onChange: (value: string) => void;
}

export function SelectField({
  label,
  options,
  value,
  hint,
  error,
  disabled,
  onChange,
}: SelectFieldProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [showSheet, sheetState] = useSheet();
  const selectedLabel = options.find(option => option.value === value)?.label;

  function openSheet() {
    Keyboard.dismiss();
    showSheet();
  }

  return (
    <View style={tw`gap-1.5`}>
      <Text aria-hidden variant="secondaryStrong">
        {label}
      </Text>
      <View>
        <Touchable
          aria-label={selectedLabel ? `${label}, ${selectedLabel}` : label}
          disabled={disabled}
          onPress={openSheet}
          style={tw.style(
            'min-h-[50px] flex-row items-center gap-2 rounded-xl border bg-card px-4',
            error ? 'border-danger' : 'border-border',
          )}>
          <Text variant="input" color={selectedLabel ? 'text' : 'muted'} style={tw`flex-1`}>
            {selectedLabel ?? t('common.choose')}
          </Text>
          <Icon icon={ChevronDown} size={18} color="muted" />
        </Touchable>
        <OptionSheet
          title={label}
          options={options}
          selectedValue={value}
          {...sheetState}
          onSelect={onChange}
        />
      </View>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}
