import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/ui/IconButton';
import {showMenu} from '../../stores/dialogStore';
import type {DraftMedia} from './useDraftMedia';

export function MediaToolbar({draftMedia, disabled}: {draftMedia: DraftMedia; disabled: boolean}) {
  const {t} = useTranslation();

  function showVideoSources() {
    showMenu([
      {icon: Film, label: t('composer.chooseVideo'), onPress: draftMedia.chooseVideo},
      {
        icon: Video,
        label: t('composer.recordVideo'),
        onPress: () => draftMedia.openCamera('video'),
      },
    ]);
  }

  return (
    <>
      <IconButton
        icon={ImageIcon}
        variant="filled"
        label={t('composer.openLibrary')}
        disabled={disabled}
        onPress={draftMedia.choosePhotos}
      />
      <IconButton
        icon={Camera}
        variant="filled"
        label={t('composer.openCamera')}
        disabled={disabled}
        onPress={() => draftMedia.openCamera('photo')}
      />
      <IconButton
        icon={Video}
        variant="filled"
        label={t('composer.addVideo')}
        disabled={disabled}
        onPress={showVideoSources}
      />
    </>
  );
}
