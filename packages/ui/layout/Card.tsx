import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps): ReactNode {
  return <View className={`rounded-card bg-card ${className}`} {...props} />;
}
