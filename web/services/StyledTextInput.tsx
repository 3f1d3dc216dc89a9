import {ScrollView, StyleSheet, Text, TextInput} from 'react-native';

import type {StyledTextInputProps} from '../../src/services/types';

/** A textarea cannot style parts of its text, so a transparent one covers the styled spans. */
export function StyledTextInput({children, style, ...inputProps}: StyledTextInputProps) {
  const {maxHeight, ...textStyle} = StyleSheet.flatten(style);
  const transparentStyle = {
    color: 'transparent',
    caretColor: textStyle.color,
    overflow: 'hidden',
  } as const;

  return (
    <ScrollView style={{maxHeight}}>
      {/* The trailing space gives a final empty line its height. */}
      <Text aria-hidden style={textStyle}>
        {children}{' '}
      </Text>
      <TextInput {...inputProps} style={[textStyle, StyleSheet.absoluteFill, transparentStyle]} />
    </ScrollView>
  );
}
