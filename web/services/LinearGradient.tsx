import {View, type ViewStyle} from 'react-native';

import type {LinearGradientProps} from '../../src/services/types';

export function LinearGradient({colors, angle = 180, style}: LinearGradientProps) {
  const gradientStyle = {
    backgroundImage: `linear-gradient(${angle}deg, ${colors.join()})`,
  } as ViewStyle;
  return <View style={[style, gradientStyle]} />;
}
