import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useColor } from '../theme/colors';

/** The app's logo, for use on a dark panel. */
export function TallyMark({ size }: { size: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="bg-panel-control"
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <Svg width={size} height={size} viewBox="0 0 64 64" strokeLinecap="round" strokeWidth={4.5}>
        <Path d="M20 19v26M28 19v26M36 19v26M44 19v26" stroke={useColor('primary')} />
        <Path d="M12 40l40-16" stroke={useColor('line')} />
      </Svg>
    </View>
  );
}
