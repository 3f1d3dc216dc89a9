import {useMutation} from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {preparePhoto} from '../../../api/uploads';
import {CameraModal} from '../../../components/media/CameraModal';
import {IconButton} from '../../../components/ui/IconButton';
import {useServices} from '../../../context/ServicesContext';
import {useTheme} from '../../../context/ThemeContext';
import {useMediaAccess} from '../../../hooks/useMediaAccess';
import type {LocalFile} from '../../../services/types';
import {showMenu} from '../../../stores/dialogStore';

export function AttachPhotoButton({onPhoto}: {onPhoto: (photo: LocalFile) => void}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {imageResizer} = useServices();
  const {pickPhotos, requestPermission} = useMediaAccess();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const {mutate: importPhoto, isPending} = useMutation({
    mutationFn: async (getUris: () => Promise<string[]>) => {
      const [uri] = await getUris();
      if (uri) {
        onPhoto(await preparePhoto(imageResizer, uri));
      }
    },
  });

  function showSources() {
    showMenu([
      {
        icon: ImageIcon,
        label: t('messages.choosePhoto'),
        onPress: () => importPhoto(() => pickPhotos(1)),
      },
      {
        icon: Camera,
        label: t('messages.takePhoto'),
        onPress: () => requestPermission('camera').then(setIsCameraOpen),
      },
    ]);
  }

  return (
    <>
      <IconButton
        icon={Plus}
        variant="filled"
        label={t('messages.attachPhoto')}
        disabled={isPending}
        onPress={showSources}
        style={tw`-mx-1`}
      />
      {isCameraOpen && (
        <CameraModal
          mode="photo"
          onPhoto={uri => importPhoto(async () => [uri])}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}
