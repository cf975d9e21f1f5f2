import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

export function mockAndroidApiLevel(apiLevel: number): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
