import type {ComponentProps} from 'react';
import {View, type ViewStyle} from 'react-native';

/** FlashList positions a column with `left`, which a browser does not mirror for right-to-left text. */
export function GridCell({
  style: {left, ...style},
  ...viewProps
}: Omit<ComponentProps<typeof View>, 'style'> & {style: ViewStyle}) {
  return <View {...viewProps} style={[style, {start: left}]} />;
}
