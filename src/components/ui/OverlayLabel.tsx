import {type StyleProp, View, type ViewStyle} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '../../theme/dimensions';
import {Text} from './Text';

/** A pill of text that stays readable on any photo. */
export function OverlayLabel({text, style}: {text: string; style?: StyleProp<ViewStyle>}) {
  const {tw} = useTheme();
  return (
    <View style={[tw`pointer-events-none absolute rounded-full bg-scrim px-2.5 py-1`, style]}>
      <Text variant="label" color="onScrim" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}
