import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../content/Text';

type SectionProps = PropsWithChildren<{ label: string; action?: ReactNode }>;

export function Section({ label, action, children }: SectionProps): ReactNode {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text role="heading" aria-level={2} variant="sectionLabel" tone="quiet">
          {label}
        </Text>
        {action ? <View className="-my-3 -mr-3">{action}</View> : null}
      </View>
      {children}
    </View>
  );
}
