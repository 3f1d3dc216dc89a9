import {useServices} from '../../context/ServicesContext';
import {useExitSignal} from '../../hooks/useExitSignal';
import type {LocalVideo} from '../../services/types';
import type {DraftMediaItem} from '../../stores/draftStore';
import {deleteMediaFiles, importPhoto, importVideo} from './draftFiles';
import {useMediaList} from './useMediaList';

/**
 * A media list whose files are in the file store, so that they survive a restart. An import that
 * ends after the screen has closed is dropped, because its draft may have been discarded.
 */
export function useDraftMediaList(
  items: DraftMediaItem[],
  onChange: (items: DraftMediaItem[]) => void,
  limitMessage: string,
) {
  const services = useServices();
  const exitSignal = useExitSignal();

  function setItems(nextItems: DraftMediaItem[]) {
    if (!exitSignal.aborted) {
      onChange(nextItems);
    }
  }

  function deleteFilesIfClosed(item: DraftMediaItem): DraftMediaItem {
    if (exitSignal.aborted) {
      deleteMediaFiles(services.fileStore, [item]);
    }
    return item;
  }

  const mediaList = useMediaList({
    items,
    setItems,
    importPhoto: uri => importPhoto(services, uri).then(deleteFilesIfClosed),
    limitMessage,
  });

  return {
    ...mediaList,
    setVideo: async (video: LocalVideo) =>
      setItems([await importVideo(services, video).then(deleteFilesIfClosed)]),
    removeItem: (item: DraftMediaItem) => {
      mediaList.removeItem(item);
      deleteMediaFiles(services.fileStore, [item]);
    },
  };
}
