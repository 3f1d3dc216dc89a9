import {useServices} from '../../context/ServicesContext';
import type {DraftMediaItem} from '../../stores/draftStore';
import {deleteMediaFiles, importPhoto} from './draftFiles';
import {type MediaList, useMediaList} from './useMediaList';

/** A media list whose files are in the file store, so that they survive a restart. */
export function useDraftMediaList(
  items: DraftMediaItem[],
  setItems: (items: DraftMediaItem[]) => void,
  limitMessage: string,
): MediaList<DraftMediaItem> {
  const services = useServices();
  const mediaList = useMediaList({
    items,
    setItems,
    importPhoto: uri => importPhoto(services, uri),
    limitMessage,
  });

  return {
    ...mediaList,
    removeItem: item => {
      mediaList.removeItem(item);
      deleteMediaFiles(services.fileStore, [item]);
    },
  };
}
