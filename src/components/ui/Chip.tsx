import type {ReactNode} from 'react';

import {useTheme} from '../../context/ThemeContext';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  detail?: string;
  isSelected?: boolean;
}

export function Chip({label, leading, trailing, detail, isSelected, ...touchableProps}: ChipProps) {
  const {tw} = useTheme();
  return (
    <Touchable
      aria-checked={isSelected}
      style={[
        tw`min-h-11 max-w-72 flex-row items-center gap-1.5 rounded-full border px-3.5`,
        isSelected ? tw`border-accent bg-accentTint` : tw`border-border bg-card`,
      ]}
      {...touchableProps}>
      {leading}
      <Text
        variant="bodyStrong"
        color={isSelected ? 'accent' : 'text'}
        numberOfLines={1}
        style={tw`shrink text-sm`}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      )}
      {trailing}
    </Touchable>
  );
}
