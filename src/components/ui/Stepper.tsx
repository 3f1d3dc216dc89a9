import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {IconButton} from './IconButton';

interface StepperProps extends PropsWithChildren {
  /** What is counted, for screen readers. */
  name: string;
  value: number;
  min: number;
  max: number;
  disabled: boolean;
  onChange: (value: number) => void;
}

/** Minus and plus buttons around `children`, which show the value. */
export function Stepper({name, value, min, max, disabled, onChange, children}: StepperProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();

  return (
    <View style={tw`flex-row items-center rounded-full border border-border`}>
      <IconButton
        icon={Minus}
        variant="muted"
        label={t('common.decrease', {name})}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      {children}
      <IconButton
        icon={Plus}
        variant="muted"
        label={t('common.increase', {name})}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
