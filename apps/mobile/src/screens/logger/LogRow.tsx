import { Caption, SwipeableRow, Text } from '@chalkmark/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type LogRowProps = PropsWithChildren<{
  ordinal: number;
  title: string;
  /** Shown at the right of a logged row. */
  detail?: string;
  isPlanned: boolean;
  isEdited: boolean;
  onPress: () => void;
  onDelete: () => void;
}>;

/** A set or cardio log. Its children are its tags. */
export function LogRow({
  ordinal,
  title,
  detail,
  isPlanned,
  isEdited,
  onPress,
  onDelete,
  children,
}: LogRowProps): ReactNode {
  const { t } = useTranslation();
  const restingClass = isPlanned ? 'border-dashed border-quiet bg-page' : 'border-card bg-card';
  return (
    <SwipeableRow
      deleteLabel={t('common.delete')}
      accessibilityHint={t('logger.editHint')}
      aria-expanded={isEdited}
      onDelete={onDelete}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-2.5 rounded-row border py-2 pr-4 pl-3 active:bg-recess ${isEdited ? 'border-line bg-emphasis-wash' : restingClass}`}
    >
      <View
        className={`min-h-7.5 min-w-7.5 items-center justify-center rounded-full px-1 ${isPlanned ? 'bg-recess' : 'bg-done-wash'}`}
      >
        <Text variant="smallControl" tone={isPlanned ? 'quiet' : 'done'}>
          {ordinal}
        </Text>
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="heading">{title}</Text>
        {children}
        <Caption className="grow text-right">{isPlanned ? t('common.planned') : detail}</Caption>
      </View>
    </SwipeableRow>
  );
}
