import {useQuery} from '@tanstack/react-query';
import {Image, type ImageProps} from 'expo-image';

import {useServices} from '../../context/ServicesContext';

export function DraftPhotoImage({fileName, ...imageProps}: ImageProps & {fileName: string}) {
  const {fileStore} = useServices();
  const {data: uri} = useQuery({
    queryKey: ['draftFileUri', fileName],
    queryFn: () => fileStore.getFileUri(fileName),
    networkMode: 'always',
    staleTime: Infinity,
    meta: {skipPersistence: true},
  });

  return <Image aria-hidden source={uri} {...imageProps} />;
}
