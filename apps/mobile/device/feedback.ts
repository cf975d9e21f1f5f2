import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Vibration } from 'react-native';

import type { FeedbackService, HapticKind } from '@/services/feedback';

import { ignoreError } from './ignoreError';
import { REST_END_VIBRATION_PATTERN_MS } from './vibrationPattern';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createFeedbackService(): FeedbackService {
  let player: AudioPlayer | undefined;

  async function playSound(): Promise<void> {
    // The default mode stops other audio, and iOS rejects ducking without `playsInSilentMode`.
    await setAudioModeAsync({ interruptionMode: 'duckOthers', playsInSilentMode: true });
    player ??= createAudioPlayer(require('../assets/sounds/rest-end.wav'));
    // A finished player stays at its end. It releases the audio focus by itself.
    await player.seekTo(0);
    player.play();
  }

  return {
    playRestEndSound: () => void playSound().catch(ignoreError),
    // Haptic effects are too short and weak to feel in a pocket.
    playRestEndVibration: () => Vibration.vibrate(REST_END_VIBRATION_PATTERN_MS),
    playHaptic: kind => void HAPTIC_EFFECTS[kind]().catch(ignoreError),
  };
}
