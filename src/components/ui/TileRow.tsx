import type {ComponentProps} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Tile} from './Tile';

interface TileRowProps {
  tiles: (Pick<ComponentProps<typeof Tile>, 'emoji' | 'label' | 'onPress'> | false)[];
  style?: StyleProp<ViewStyle>;
}

/** Tiles of equal width, each of which opens a screen. */
export function TileRow({tiles, style}: TileRowProps) {
  const {tw} = useTheme();
  return (
    <View style={[tw`flex-row gap-2`, style]}>
      {tiles.map(tile => tile && <Tile key={tile.label} {...tile} style={tw`flex-1`} />)}
    </View>
  );
}
