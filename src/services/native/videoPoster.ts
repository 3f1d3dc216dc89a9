import {Platform} from 'react-native';
import {createThumbnail} from 'react-native-create-thumbnail';

import {convertPathToUri, convertUriToPath} from './filePaths';

export async function createVideoPoster(videoUri: string): Promise<string> {
  // The library takes and returns a plain path on iOS, and a file URI on Android.
  const thumbnail = await createThumbnail({
    url: Platform.OS === 'ios' ? convertUriToPath(videoUri) : videoUri,
  });
  return Platform.OS === 'ios' ? convertPathToUri(thumbnail.path) : thumbnail.path;
}
