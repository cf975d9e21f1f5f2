import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Caption } from '../content/Caption';
import { Icon, type IconSource } from '../content/Icon';
import { Text, type Tone } from '../content/Text';
import { PressTarget } from '../controls/PressTarget';

type RowProps = PropsWithChildren<{
  title: string;
  caption?: string;
  maxCaptionLineCount?: number;
  icon?: IconSource;
  tone?: Tone;
  onPress?: () => void;
  /** Defaults to a chevron on a row that can be pressed and has no `action`. */
  trailingIcon?: IconSource | null;
  isExpanded?: boolean;
  isSelected?: boolean;
  /** A control of its own, outside the area that `onPress` covers. */
  action?: ReactNode;
}>;

/** Its children sit beside the title, or below it when there is no room. */
export function Row({
  title,
  caption,
  maxCaptionLineCount,
  icon,
  tone,
  onPress,
  trailingIcon,
  isExpanded,
  isSelected,
  action,
  children,
}: RowProps): ReactNode {
  const defaultTrailingIcon = onPress && !action ? ChevronRight : null;
  const shownTrailingIcon = trailingIcon === undefined ? defaultTrailingIcon : trailingIcon;
  const contentClass = `min-h-14 flex-1 flex-row items-center gap-3 py-2.5 pl-4 ${action ? '' : 'pr-4'}`;
  const content = (
    <>
      {icon && (
        <View className="size-9 items-center justify-center rounded-tile bg-emphasis-wash">
          <Icon source={icon} tone="emphasis" size="small" />
        </View>
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className={caption ? 'min-w-1/2 flex-1' : 'max-w-full'}>
          <Text variant={icon ? 'control' : 'heading'} tone={tone}>
            {title}
          </Text>
          {caption ? <Caption numberOfLines={maxCaptionLineCount}>{caption}</Caption> : null}
        </View>
        {children}
      </View>
      {shownTrailingIcon && <Icon source={shownTrailingIcon} size="small" tone="quiet" />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <PressTarget
          feedback="opacity"
          aria-expanded={isExpanded}
          accessibilityState={{ selected: isSelected }}
          onPress={onPress}
          className={contentClass}
        >
          {content}
        </PressTarget>
      ) : (
        <View className={contentClass}>{content}</View>
      )}
      {action}
    </View>
  );
}
