import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Card } from '../layout/Card';

type NoticeProps = PropsWithChildren<{ icon: IconSource; title: string; message: string }>;

/** An empty or error state. Its children are the buttons that resolve it. */
export function Notice({ icon, title, message, children }: NoticeProps): ReactNode {
  return (
    <Card className="gap-4 p-5">
      <View className="items-center gap-1">
        <View className="mb-2 size-12 items-center justify-center rounded-tile bg-emphasis-wash">
          <Icon source={icon} tone="emphasis" />
        </View>
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="quiet" className="text-center">
          {message}
        </Text>
      </View>
      {children ? <View className="gap-2">{children}</View> : null}
    </Card>
  );
}
