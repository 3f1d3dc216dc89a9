import {useTranslation} from 'react-i18next';

import {Tile} from '../../components/ui/Tile';
import {TileStrip} from '../../components/ui/TileStrip';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';

interface FeedTilesProps {
  /** Undefined selects "For you". */
  selectedHobbyId: number | undefined;
  onSelect: (hobbyId: number | undefined) => void;
}

export function FeedTiles({selectedHobbyId, onSelect}: FeedTilesProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const tiles = [{id: undefined, emoji: '✨', name: t('feed.forYou')}, ...useAccount().hobbies];

  return (
    <TileStrip>
      {tiles.map(({id, emoji, name}) => (
        <Tile
          key={name}
          emoji={emoji}
          label={name}
          isSelected={id === selectedHobbyId}
          onPress={() => onSelect(id)}
          style={tw`min-w-18`}
        />
      ))}
    </TileStrip>
  );
}
