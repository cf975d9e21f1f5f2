import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ImageRequest, ImageService } from '@/services/images';

import { prepareExportFile } from './fileCache';

const ANDROID_11_API_LEVEL = 30;

async function captureImage({ view, fileName }: ImageRequest): Promise<File> {
  // Without `useRenderInContext`, iOS can return a blank image for a tall view.
  const captureLocation = await captureRef(view, { format: 'png', useRenderInContext: true });
  try {
    // iOS returns a path, Android a URI.
    const captureUri = Platform.OS === 'ios' ? `file://${captureLocation}` : captureLocation;
    const imageFile = prepareExportFile(fileName);
    await new File(captureUri).copy(imageFile, { overwrite: true });
    return imageFile;
  } finally {
    releaseCapture(captureLocation);
  }
}

async function ensureAddPermission(): Promise<boolean> {
  // From Android 11, adding an image needs no permission.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
  const { granted } = await requestPermissionsAsync(/* writeOnly */ true);
  return granted;
}

export function createImageService(): ImageService {
  return {
    shareImage: async request => {
      const imageFile = await captureImage(request);
      await shareAsync(imageFile.uri, { mimeType: 'image/png' });
    },

    saveImage: async request => {
      if (!(await ensureAddPermission())) return 'denied';
      const imageFile = await captureImage(request);
      await Asset.create(imageFile.uri);
      return 'saved';
    },
  };
}
