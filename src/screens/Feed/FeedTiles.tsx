import {useTranslation} from 'react-i18next';

import {HorizontalScroll} from '../../components/ui/HorizontalScroll';
import {Tile} from '../../components/ui/Tile';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import type {FeedSelection} from './useFeed';

interface FeedTilesProps {
  selection: FeedSelection;
  onSelect: (selection: FeedSelection) => void;
}

export function FeedTiles({selection, onSelect}: FeedTilesProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const tiles = [
    {id: 'forYou', emoji: '✨', name: t('feed.forYou')},
    {id: 'following', emoji: '👥', name: t('profile.following')},
    ...useAccount().hobbies,
  ] as const;

  return (
    <HorizontalScroll role="tablist">
      {tiles.map(({id, emoji, name}) => (
        <Tile
          key={id}
          emoji={emoji}
          label={name}
          isSelected={id === selection}
          onPress={() => onSelect(id)}
          style={tw`min-w-18`}
        />
      ))}
    </HorizontalScroll>
  );
}
