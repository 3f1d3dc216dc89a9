import {Text} from 'react-native';

import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import type {StyledTextInputProps} from '../../services/types';
import {TEXT_STYLES} from '../../theme/typography';
import {splitByLinks} from '../../utils/textLinks';
import {useTextInputAppearance} from '../ui/useTextInputAppearance';

/** A growing multiline input that colors hashtags and mentions as they are typed. */
export function HighlightedTextInput({
  style,
  ...inputProps
}: Omit<StyledTextInputProps, 'children'>) {
  const {tw} = useTheme();
  const {StyledTextInput} = useServices();
  const appearance = useTextInputAppearance();

  return (
    <StyledTextInput
      {...appearance}
      multiline
      textAlignVertical="top"
      style={[appearance.style, TEXT_STYLES.input, style]}
      {...inputProps}>
      {splitByLinks(inputProps.value).map((span, index) => (
        <Text key={index} style={span.type !== 'text' && tw`text-accent`}>
          {span.text}
        </Text>
      ))}
    </StyledTextInput>
  );
}
