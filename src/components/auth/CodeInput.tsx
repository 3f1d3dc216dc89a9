import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import {SIGN_IN_CODE_LENGTH} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '../../theme/dimensions';
import {extractDigits} from '../../utils/numbers';
import {Text} from '../ui/Text';
import {useTextInputAppearance} from '../ui/useTextInputAppearance';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One box for each digit, beneath a single transparent input that supports paste and autofill. */
export function CodeInput({code, hasError, onChange}: CodeInputProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const appearance = useTextInputAppearance();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={tw`direction-ltr flex-row gap-2`}>
        {Array.from({length: SIGN_IN_CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={tw.style(
              'h-15 flex-1 items-center justify-center rounded-xl border border-border bg-card',
              isFocused && index === code.length && 'border-2 border-accent',
              hasError && 'border-danger',
            )}>
            <Text variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={tw`text-2xl`}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        {...appearance}
        aria-label={t('auth.codeLabel')}
        value={code}
        onChangeText={text => onChange(extractDigits(text).slice(0, SIGN_IN_CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        // iOS sends no touches to a view whose opacity is 0.01 or less.
        style={[appearance.style, tw`absolute inset-0 text-transparent opacity-2`]}
      />
    </View>
  );
}
