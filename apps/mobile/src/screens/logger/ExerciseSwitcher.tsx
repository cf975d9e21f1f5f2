import { FittedScrollView, PressTarget, Text, useIsKeyboardVisible } from '@chalkmark/ui';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { listDayEntries } from '@/domain/drafts';
import type { Id, LocalDate } from '@/domain/model';
import { useDiaryState } from '@/stores/diaryHooks';

// Leaves enough of the previous chip in view to press it, as a superset needs.
const SELECTED_CHIP_OFFSET = 72;

type ExerciseSwitcherProps = {
  date: LocalDate;
  selectedId: Id;
  onSelect: (exerciseId: Id) => void;
};

type ExerciseChipProps = {
  name: string;
  isSelected: boolean;
  onPress: () => void;
  scrollToChip: (x: number) => void;
};

function ExerciseChip({ name, isSelected, onPress, scrollToChip }: ExerciseChipProps): ReactNode {
  const [x, setX] = useState(0);

  useEffect(() => {
    if (isSelected) scrollToChip(x);
  }, [isSelected, x, scrollToChip]);

  return (
    <PressTarget
      role="tab"
      aria-selected={isSelected}
      hitSlop={{ top: 4, bottom: 4 }}
      onLayout={event => setX(event.nativeEvent.layout.x)}
      onPress={onPress}
      className={`min-h-10 max-w-52 justify-center rounded-full px-4 ${isSelected ? 'bg-primary' : 'bg-card'}`}
    >
      <Text variant="smallControl" tone={isSelected ? 'page' : 'primary'} numberOfLines={1}>
        {name}
      </Text>
    </PressTarget>
  );
}

/** The day's exercises as a strip of chips, when there are two or more. */
export function ExerciseSwitcher({ date, selectedId, onSelect }: ExerciseSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const exercises = useDiaryState(
    useShallow(({ diary, drafts }) =>
      listDayEntries(diary, drafts, date).map(({ exercise }) => exercise),
    ),
  );
  // With the keyboard open, a small phone needs the height for the fields.
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible || exercises.every(exercise => exercise.id === selectedId)) return null;

  function scrollToChip(x: number): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x - SELECTED_CHIP_OFFSET), animated: false });
  }

  return (
    <FittedScrollView
      ref={scrollViewRef}
      role="tablist"
      aria-label={t('common.exercises')}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-5 pt-1 pb-2"
    >
      {exercises.map(({ id, name }) => (
        <ExerciseChip
          key={id}
          name={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
          scrollToChip={scrollToChip}
        />
      ))}
    </FittedScrollView>
  );
}
