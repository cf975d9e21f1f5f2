import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Caption } from '../content/Caption';
import { Text, type TextVariant } from '../content/Text';

export type TitleBarProps = {
  title: string;
  caption?: string;
  isTopLevel?: boolean;
  leading?: ReactNode;
  actions?: ReactNode;
};

/** A pushed title can be a user's name of 40 characters, which needs smaller type. */
function selectTitleVariant(title: string): TextVariant {
  if (title.length > 30) return 'strong';
  return title.length > 20 ? 'heading' : 'title';
}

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
        <Text
          role="heading"
          variant={isTopLevel ? 'pageTitle' : selectTitleVariant(title)}
          numberOfLines={4}
        >
          {title}
        </Text>
        {caption ? <Caption numberOfLines={2}>{caption}</Caption> : null}
      </View>
      {actions}
    </View>
  );
}
