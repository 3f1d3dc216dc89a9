import type {ScrollViewProps} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {useTheme} from '../../context/ThemeContext';

// Room for a field's error and for the button or bottom bar below it.
const KEYBOARD_CLEARANCE = 130;

/** Scrolls the focused field above the keyboard. */
export function FormScrollView(props: ScrollViewProps) {
  const {tw} = useTheme();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`gap-4 p-4`}
      {...props}
    />
  );
}
