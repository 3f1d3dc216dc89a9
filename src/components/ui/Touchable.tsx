import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';

import {useTheme} from '../../context/ThemeContext';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, pressed feedback and a disabled appearance. */
export function Touchable({style, disabled, ...pressableProps}: TouchableProps) {
  const {tw} = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [style, pressed && tw`opacity-60`, disabled && tw`opacity-50`]}
      {...pressableProps}
    />
  );
}
