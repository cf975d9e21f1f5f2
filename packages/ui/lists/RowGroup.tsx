import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

type RowGroupItemProps = PropsWithChildren<{ index: number; itemCount: number }>;

/** One row's part of a card, for lists that render their rows separately. */
export function RowGroupItem({ index, itemCount, children }: RowGroupItemProps): ReactNode {
  const topClass = index === 0 ? 'rounded-t-card' : '';
  const bottomClass = index === itemCount - 1 ? 'rounded-b-card' : '';
  return (
    <View className={`overflow-hidden bg-card ${topClass} ${bottomClass}`}>
      {index > 0 && <View className="mx-4 h-px bg-divider" />}
      {children}
    </View>
  );
}

/** Rows in one card, with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} index={index} itemCount={rows.length}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}
