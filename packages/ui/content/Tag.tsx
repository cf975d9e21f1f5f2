import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

const BACKGROUND_CLASSES = {
  primary: 'bg-recess',
  emphasis: 'bg-emphasis-wash',
  done: 'bg-done-wash',
} as const;

type TagProps = { label: string; icon?: IconSource; tone?: keyof typeof BACKGROUND_CLASSES };

export function Tag({ label, icon, tone = 'primary' }: TagProps): ReactNode {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2 py-1 ${BACKGROUND_CLASSES[tone]}`}
    >
      {icon && <Icon source={icon} size="tiny" tone={tone} />}
      <Text variant="tag" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
