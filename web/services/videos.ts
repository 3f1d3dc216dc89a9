import {ApiError} from '../../src/api/errors';

export async function loadVideoElement(uri: string): Promise<HTMLVideoElement> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onloadeddata = resolve;
    video.onerror = () =>
      reject(new ApiError('unsupported_media', `Cannot decode the video: ${video.error?.message}`));
    video.preload = 'auto';
    video.src = uri;
  });
  return video;
}

/** Returns the URI of a JPEG of the frame that `video` is showing. */
export async function captureFrame(video: HTMLVideoElement): Promise<string> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')!.drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({type: 'image/jpeg'}));
}

export async function createVideoPoster(videoUri: string): Promise<string> {
  return captureFrame(await loadVideoElement(videoUri));
}
