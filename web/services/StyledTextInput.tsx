import {StyleSheet, Text, TextInput, View} from 'react-native';

import type {StyledTextInputProps} from '../../src/services/types';

/** A textarea cannot style parts of its text, so a transparent one covers the styled spans. */
export function StyledTextInput({children, style, ...inputProps}: StyledTextInputProps) {
  const transparentStyle = {
    color: 'transparent',
    caretColor: StyleSheet.flatten(style)?.color,
    overflow: 'hidden',
  } as const;

  return (
    <View>
      {/* The trailing space gives a final empty line its height. */}
      <Text aria-hidden style={style}>
        {children}{' '}
      </Text>
      <TextInput {...inputProps} style={[style, StyleSheet.absoluteFill, transparentStyle]} />
    </View>
  );
}
