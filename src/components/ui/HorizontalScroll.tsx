import {ScrollView, type ScrollViewProps} from 'react-native';

import {useTheme} from '../../context/ThemeContext';

/** A screen-wide row that scrolls when its children do not fit. */
export function HorizontalScroll(props: ScrollViewProps) {
  const {tw} = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`grow-0`}
      contentContainerStyle={tw`grow gap-2 px-4`}
      {...props}
    />
  );
}
