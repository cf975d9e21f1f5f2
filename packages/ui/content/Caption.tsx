import type { ComponentProps, ReactNode } from 'react';

import { Text } from './Text';

export function Caption(props: Omit<ComponentProps<typeof Text>, 'variant'>): ReactNode {
  return <Text variant="caption" tone="quiet" {...props} />;
}
