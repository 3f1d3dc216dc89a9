import type {LucideIcon} from 'lucide-react-native';
import {type ReactNode, type Ref, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {CharacterCounter} from './CharacterCounter';
import {FieldNote} from './FieldError';
import {Icon} from './Icon';
import {Text} from './Text';
import {useTextInputAppearance} from './useTextInputAppearance';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelInline?: boolean;
  isRounded?: boolean;
  /** For a multiline field that invites several paragraphs. */
  isTall?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  hint?: string;
  error?: string | null;
  maxGraphemes?: number;
}

export function TextField({
  label,
  isLabelInline = false,
  isRounded = false,
  isTall = false,
  icon,
  trailing,
  hint,
  error,
  maxGraphemes,
  ...inputProps
}: TextFieldProps) {
  const {tw} = useTheme();
  const appearance = useTextInputAppearance();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={tw`gap-1.5`}>
      {!isLabelInline && (
        <View style={tw`flex-row justify-between gap-2`}>
          <Text variant="secondaryStrong">{label}</Text>
          {maxGraphemes !== undefined && (
            <CharacterCounter text={inputProps.value} limit={maxGraphemes} />
          )}
        </View>
      )}
      <View
        style={tw.style(
          'flex-row items-center gap-2 border border-border bg-card ps-4',
          isRounded ? 'rounded-3xl' : 'rounded-xl',
          !trailing && 'pe-4',
          isFocused && 'border-accent',
          Boolean(error) && 'border-danger',
        )}>
        {icon && <Icon icon={icon} color="muted" />}
        <TextInput
          {...appearance}
          aria-label={label}
          placeholder={isLabelInline ? label : undefined}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            appearance.style,
            tw.style(
              'min-w-0 flex-1',
              isRounded ? 'min-h-11' : 'min-h-12',
              inputProps.multiline && 'min-h-24 pb-3 pt-3',
              isTall && 'min-h-44',
            ),
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}
