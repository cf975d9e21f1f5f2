import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { DarkScope } from '../theme/colors';

/** A surface that is dark in both themes. */
export function Panel({ className = '', children, ...props }: ViewProps): ReactNode {
  return (
    <View className={`rounded-panel bg-panel ${className}`} {...props}>
      <DarkScope>{children}</DarkScope>
    </View>
  );
}
