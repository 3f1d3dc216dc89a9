import {useQuery} from '@tanstack/react-query';
import {Image, type ImageProps} from 'expo-image';

import {useServices} from '../../context/ServicesContext';
import type {DraftMediaItem} from '../../stores/draftStore';

export function DraftPreview({item, ...imageProps}: ImageProps & {item: DraftMediaItem}) {
  const {fileStore} = useServices();
  const fileName = item.video?.posterFileName ?? item.fileName;
  const {data: uri} = useQuery({
    queryKey: ['draftFileUri', fileName],
    queryFn: () => fileStore.getFileUri(fileName),
    networkMode: 'always',
    staleTime: Infinity,
    meta: {skipPersistence: true},
  });

  return <Image aria-hidden source={uri} {...imageProps} />;
}
