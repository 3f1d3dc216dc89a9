import {TextInput} from 'react-native';

import type {StyledTextInputProps} from '../types';

/** A native TextInput takes its text from either `value` or styled children, never both. */
export function StyledTextInput(props: StyledTextInputProps) {
  return <TextInput {...props} value={undefined} />;
}
