import type {ImageSource} from 'expo-image';

/** A signed URL has another query in each response, so the cache key leaves the query out. */
export function createImageSource(url: string): ImageSource {
  return {uri: url, cacheKey: url.split('?')[0]};
}
