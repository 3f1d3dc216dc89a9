export const permissions = {
  openSettings: 'Open Settings',
  photos: {
    title: 'Allow access to your photos',
    message:
      'Bobbin can’t open your photo library. Turn on Photos for Bobbin in Settings, then come back.',
  },
  camera: {
    title: 'Allow access to your camera',
    message:
      'Bobbin can’t use the camera. Turn on Camera for Bobbin in Settings, or choose from your library.',
  },
  microphone: {
    title: 'Allow access to your microphone',
    message:
      'Videos are recorded with sound. Turn on Microphone for Bobbin in Settings, then come back.',
  },
} as const;
