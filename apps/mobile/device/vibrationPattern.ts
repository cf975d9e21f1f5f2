import { Platform } from 'react-native';

/**
 * Three long pulses. Android alternates pause and pulse durations; iOS plays fixed pulses of about
 * 400 ms and reads each number as the delay before the next one starts.
 */
export const REST_END_VIBRATION_PATTERN_MS =
  Platform.OS === 'android' ? [0, 500, 200, 500, 200, 500] : [0, 700, 700];
