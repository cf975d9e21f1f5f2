import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { clearFileSystem } from './support/fileSystem';
import { isAndroid, mockAndroidApiLevel } from './support/platform';
import { createFileService } from '../../apps/mobile/device/files';
import { createImageService } from '../../apps/mobile/device/images';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const REQUEST = { view: {}, fileName: 'workout.png' };
const IMAGE_URI = expect.stringMatching(/^file:\/\/.*\/workout\.png$/);
const captureFile = new File(Paths.cache, 'capture-1.png');
const captureLocation = isAndroid ? captureFile.uri : captureFile.uri.replace('file://', '');
const images = createImageService();

beforeEach(() => {
  jest.clearAllMocks();
  clearFileSystem();
  if (isAndroid) mockAndroidApiLevel(29);
  captureFile.write('first pixels');
  captureRef.mockResolvedValue(captureLocation);
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('shareImage', () => {
  test('shares a PNG named fileName without requesting permission', async () => {
    await images.shareImage(REQUEST);
    expect(shareAsync).toHaveBeenCalledWith(IMAGE_URI, { mimeType: 'image/png' });
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('shares the latest capture when fileName repeats', async () => {
    await images.shareImage(REQUEST);
    captureFile.write('second pixels');
    await images.shareImage(REQUEST);
    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('second pixels');
  });

  test('releases the capture by the location that the library returned', async () => {
    await images.shareImage(REQUEST);
    expect(releaseCapture).toHaveBeenCalledWith(captureLocation);
  });

  test('keeps the shared image until deleteCachedFiles', async () => {
    await images.shareImage(REQUEST);
    const sharedFile = new File(shareAsync.mock.lastCall[0]);
    expect(sharedFile.exists).toBe(true);
    await createFileService().deleteCachedFiles();
    expect(sharedFile.exists).toBe(false);
  });

  test('rejects when the capture fails', async () => {
    captureRef.mockRejectedValue(new Error('Capture failed'));
    await expect(images.shareImage(REQUEST)).rejects.toThrow('Capture failed');
  });
});

describe('saveImage', () => {
  test('adds the image with write-only access', async () => {
    expect(await images.saveImage(REQUEST)).toBe('saved');
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
    expect(Asset.create).toHaveBeenCalledWith(IMAGE_URI);
  });

  test('adds nothing when permission is denied', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await images.saveImage(REQUEST)).toBe('denied');
    expect(Asset.create).not.toHaveBeenCalled();
  });

  test('rejects when the photo library fails', async () => {
    Asset.create.mockRejectedValueOnce(new Error('Library is full'));
    await expect(images.saveImage(REQUEST)).rejects.toThrow('Library is full');
  });

  if (isAndroid) {
    test('requests no permission on Android 11', async () => {
      mockAndroidApiLevel(30);
      expect(await images.saveImage(REQUEST)).toBe('saved');
      expect(requestPermissionsAsync).not.toHaveBeenCalled();
    });
  }
});
