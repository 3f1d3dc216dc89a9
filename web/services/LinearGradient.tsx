import {View, type ViewStyle} from 'react-native';

import type {LinearGradientProps} from '../../src/services/types';

export function LinearGradient({colors, style}: LinearGradientProps) {
  const gradientStyle = {backgroundImage: `linear-gradient(${colors.join()})`} as ViewStyle;
  return <View style={[style, gradientStyle]} />;
}
