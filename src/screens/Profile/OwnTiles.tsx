import {ShoppingTiles} from '../../components/product/ShoppingTiles';
import {TileRow} from '../../components/ui/TileRow';
import {useAccount} from '../../hooks/useAccount';
import {useScreenTiles} from '../../hooks/useScreenTiles';

export function OwnTiles() {
  const isModerator = useAccount().role === 'moderator';
  const {hobbiesTile, settingsTile, moderationTile} = useScreenTiles();

  return (
    <>
      <ShoppingTiles savedSegment="posts" />
      <TileRow tiles={[hobbiesTile, settingsTile, isModerator && moderationTile]} />
    </>
  );
}
