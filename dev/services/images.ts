import type { ImageRequest, ImageService } from '@/services/images';
import { captureRef } from 'react-native-view-shot';

import { downloadFile } from './files';
import { isFaultEnabled } from '../faults';

async function captureImage({ view, fileName }: ImageRequest): Promise<File> {
  const response = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
  return new File([await response.blob()], fileName, { type: 'image/png' });
}

function ignoreCancellation(error: unknown): void {
  if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
}

export const BROWSER_IMAGES: ImageService = {
  async shareImage(request) {
    const file = await captureImage(request);
    if (navigator.canShare?.({ files: [file] }))
      await navigator.share({ files: [file] }).catch(ignoreCancellation);
    else downloadFile(file);
  },
  async saveImage(request) {
    if (isFaultEnabled('denyPhotos')) return 'denied';
    downloadFile(await captureImage(request));
    return 'saved';
  },
};
