import {Image} from 'expo-image';
import {useWindowDimensions, View} from 'react-native';

import aurora from '../../assets/welcome/astrophotography-aurora-lake.webp';
import pie from '../../assets/welcome/baking-cherry-lattice-pie.webp';
import stamps from '../../assets/welcome/collecting-stamp-album.webp';
import fairIsle from '../../assets/welcome/knitting-fair-isle-cream.webp';
import yarn from '../../assets/welcome/knitting-yarn-basket.webp';
import jar from '../../assets/welcome/pottery-cobalt-jar.webp';
import stainedGlass from '../../assets/welcome/stained-glass-sunrise-panel.webp';
import dice from '../../assets/welcome/tabletop-resin-dice.webp';
import lemons from '../../assets/welcome/watercolour-lemon-branch.webp';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';

const IMAGE_ROWS = [
  [fairIsle, lemons, dice],
  [stainedGlass, jar, yarn],
  [stamps, pie, aurora],
];
// Three tiles are wider than the window, so the rotated grid covers its corners.
const TILE_WIDTH_RATIO = 0.36;
const TILE_ASPECT_RATIO = 0.865;

/** Fills the height that the sign-in form leaves free. */
export function WelcomeCollage() {
  const {tw, colors} = useTheme();
  const {LinearGradient} = useServices();
  const tileWidth = useWindowDimensions().width * TILE_WIDTH_RATIO;
  const transparentSurface = `${colors.surface}00`;

  return (
    <View aria-hidden style={tw`min-h-32 flex-1 items-center justify-center overflow-hidden`}>
      <View style={[tw`absolute gap-2.5`, {transform: [{rotate: '-7deg'}]}]}>
        {IMAGE_ROWS.map((images, rowIndex) => (
          <View key={rowIndex} style={tw`flex-row gap-2.5`}>
            {images.map((image, columnIndex) => (
              <Image
                key={columnIndex}
                source={image}
                style={[tw`rounded-2xl`, {width: tileWidth, aspectRatio: TILE_ASPECT_RATIO}]}
              />
            ))}
          </View>
        ))}
      </View>
      <LinearGradient
        colors={[colors.surface, transparentSurface]}
        style={tw`absolute inset-x-0 top-0 h-8`}
      />
      <LinearGradient
        colors={[transparentSurface, colors.surface]}
        style={tw`absolute inset-x-0 -bottom-px h-20`}
      />
    </View>
  );
}
