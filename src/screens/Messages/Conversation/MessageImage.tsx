import {useMutation, useQueryClient} from '@tanstack/react-query';
import {Image} from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getMessage, type MessageResponse} from '../../../api/generated';
import {MediaGalleryModal} from '../../../components/media/MediaGallery';
import {Touchable} from '../../../components/ui/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import {createImageSource} from '../../../utils/imageSources';
import {updateCachedMessage} from '../messageCache';
import {AttachmentNotice} from './AttachmentNotice';

interface MessageImageProps {
  message: MessageResponse;
  /** The sender's own file, shown until processing has finished. */
  localUri: string | undefined;
  onLongPress: () => void;
}

export function MessageImage({message, localUri, onLongPress}: MessageImageProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const queryClient = useQueryClient();
  const [isGalleryOpen, setIsGalleryOpen] = useState(false);
  const {id, image, imageStatus, sender} = message;
  const frameStyle = tw`aspect-square rounded-xl bg-fill`;

  // The signed URLs may have expired since the message was loaded. A cached image needs none.
  const renewal = useMutation({
    meta: {hasInlineError: true},
    mutationFn: () => getMessage({path: {messageId: id}}),
    onSuccess: ({data}) => updateCachedMessage(queryClient, data),
  });

  function openGallery() {
    renewal.mutate();
    setIsGalleryOpen(true);
  }

  if (imageStatus === 'processing') {
    return localUri ? (
      <Image
        accessible
        accessibilityLabel={t('messages.photoProcessing')}
        source={localUri}
        style={frameStyle}
      />
    ) : (
      <AttachmentNotice
        icon={Hourglass}
        message={t('messages.photoProcessing')}
        style={frameStyle}
      />
    );
  }
  if (imageStatus === 'held') {
    return <AttachmentNotice icon={EyeOff} message={t('messages.photoHeld')} />;
  }
  if (!image) {
    return <AttachmentNotice icon={CircleAlert} message={t('messages.photoFailed')} />;
  }

  const altText = t('messages.photoFrom', {name: sender.displayName});
  return (
    <>
      <Touchable aria-label={altText} onPress={openGallery} onLongPress={onLongPress}>
        <Image
          aria-hidden
          source={createImageSource(image.mediumUrl)}
          placeholder={localUri ?? {thumbhash: image.thumbhash}}
          placeholderContentFit="cover"
          transition={150}
          onError={() => renewal.isIdle && renewal.mutate()}
          style={frameStyle}
        />
      </Touchable>
      {isGalleryOpen && (
        <MediaGalleryModal
          media={[{key: id, altText, image, video: null}]}
          initialIndex={0}
          onClose={() => setIsGalleryOpen(false)}
        />
      )}
    </>
  );
}
