import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Caption } from '../content/Caption';
import { Text } from '../content/Text';

export type TitleBarProps = {
  title: string;
  caption?: string;
  isTopLevel?: boolean;
  leading?: ReactNode;
  actions?: ReactNode;
};

export function TitleBar({
  title,
  caption,
  isTopLevel,
  leading,
  actions,
}: TitleBarProps): ReactNode {
  return (
    <View className="min-h-19 flex-row items-center gap-2 px-5 py-2">
      {leading}
      <View className="flex-1 pl-0.5">
        <Text role="heading" variant={isTopLevel ? 'pageTitle' : 'title'} numberOfLines={3}>
          {title}
        </Text>
        {caption ? <Caption numberOfLines={2}>{caption}</Caption> : null}
      </View>
      {actions}
    </View>
  );
}
