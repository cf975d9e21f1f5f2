import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Vibration } from 'react-native';

import { isAndroid } from './support/platform';
import { createFeedbackService } from '../../apps/mobile/device/feedback';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

let feedback;
let playerCalls;

async function playSound() {
  feedback.playRestEndSound();
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  playerCalls = [];
  createAudioPlayer.mockReturnValue({
    seekTo: async positionSec => playerCalls.push(`seekTo ${positionSec}`),
    play: () => playerCalls.push('play'),
  });
  feedback = createFeedbackService();
});

test('plays nothing until the audio mode ducks other apps', async () => {
  setAudioModeAsync.mockReturnValueOnce(new Promise(() => {}));
  await playSound();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
  });
  expect(playerCalls).toEqual([]);
});

test('rewinds before each playback', async () => {
  await playSound();
  await playSound();
  expect(playerCalls).toEqual(['seekTo 0', 'play', 'seekTo 0', 'play']);
});

test('shares one player between overlapping calls', async () => {
  await Promise.all([playSound(), playSound()]);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('plays again after an audio failure', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('Audio session is busy'));
  await playSound();
  await playSound();
  expect(playerCalls).toEqual(['seekTo 0', 'play']);
});

test("vibrates three times, in the platform's pattern format", () => {
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  feedback.playRestEndVibration();
  expect(Vibration.vibrate).toHaveBeenCalledWith(
    isAndroid ? [0, 500, 200, 500, 200, 500] : [0, 700, 700],
  );
});

test.each([
  ['tick', impactAsync, 'light'],
  ['success', notificationAsync, 'success'],
  ['error', notificationAsync, 'error'],
])('plays the %s haptic', (kind, expectedFunction, expectedStyle) => {
  feedback.playHaptic(kind);
  expect(expectedFunction).toHaveBeenCalledWith(expectedStyle);
});
