export type HapticKind = 'tick' | 'success' | 'error';

/** Sound and vibration. Every method returns at once and ignores failures. */
export type FeedbackService = {
  playRestEndSound: () => void;
  playRestEndVibration: () => void;
  playHaptic: (kind: HapticKind) => void;
};
