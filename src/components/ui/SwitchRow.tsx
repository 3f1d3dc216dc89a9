import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {Icon} from './Icon';
import {Text} from './Text';

interface SwitchRowProps {
  icon: LucideIcon;
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({icon, label, isOn, disabled, onChange}: SwitchRowProps) {
  const {tw, colors} = useTheme();
  const {Switch} = useServices();
  return (
    <View style={tw`min-h-13 flex-row items-center gap-3 px-4 py-2`}>
      <Icon icon={icon} />
      <Text aria-hidden variant="bodyStrong" style={tw`flex-1`}>
        {label}
      </Text>
      <Switch
        accessibilityLabel={label}
        value={isOn}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{false: colors.muted, true: colors.accent}}
        thumbColor={colors.onScrim}
      />
    </View>
  );
}
