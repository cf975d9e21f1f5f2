import type { FeedbackService, HapticKind } from '@/services/feedback';
import restEndSound from '@chalkmark/mobile/assets/sounds/rest-end.wav';
import { Asset } from 'expo-asset';

const REST_END_PATTERN_MS = [500, 200, 500];
const HAPTIC_PATTERNS_MS: Record<HapticKind, number[]> = {
  tick: [10],
  success: [20, 60, 20],
  error: [40, 40, 40],
};

function playVibration(patternMs: number[]): void {
  // Before the first tap, Chromium refuses with a console error. Safari has no vibration.
  if (navigator.userActivation.hasBeenActive) navigator.vibrate?.(patternMs);
}

export const BROWSER_FEEDBACK: FeedbackService = {
  // Before the first tap, the autoplay policy rejects.
  playRestEndSound: () =>
    void new Audio(Asset.fromModule(restEndSound).uri).play().catch(() => undefined),
  playRestEndVibration: () => playVibration(REST_END_PATTERN_MS),
  playHaptic: kind => playVibration(HAPTIC_PATTERNS_MS[kind]),
};
