import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {useScreenTiles} from '../../hooks/useScreenTiles';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {TileRow} from '../ui/TileRow';

interface ShoppingTilesProps {
  savedSegment: 'posts' | 'products';
  style?: StyleProp<ViewStyle>;
}

export function ShoppingTiles({savedSegment, style}: ShoppingTilesProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {ordersTile, libraryTile, shopTile} = useScreenTiles();
  const savedTile = {
    emoji: '🔖',
    label: t('profile.savedTitle'),
    onPress: () => navigation.navigate('Saved', {segment: savedSegment}),
  };

  return <TileRow tiles={[ordersTile, libraryTile, savedTile, shopTile]} style={style} />;
}
