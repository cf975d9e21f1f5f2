import { Caption, PageContent, Row, RowGroup, useDialog } from '@chalkmark/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { NewExerciseDialog } from '@/components/dialogs/NewExerciseDialog';
import { ExerciseRow } from '@/components/ExerciseRow';
import { listActiveExercises } from '@/domain/diary/queries';
import type { BodyPart, Exercise, Id } from '@/domain/model';
import { countDaysSinceTrained } from '@/domain/staleness';
import { useFormatters } from '@/formatting/FormattersContext';
import { joinParts } from '@/formatting/joinParts';
import { useToday } from '@/stores/clockHooks';
import { useDiary } from '@/stores/diaryHooks';

type BodyPartSectionProps = {
  bodyPart: BodyPart;
  isInitiallyExpanded: boolean;
  onPick: (exercise: Exercise) => void;
};

type BodyPartAccordionProps = {
  bodyParts: readonly BodyPart[];
  initialBodyPartId: Id | undefined;
  onPick: (exercise: Exercise) => void;
};

function BodyPartSection({
  bodyPart,
  isInitiallyExpanded,
  onPick,
}: BodyPartSectionProps): ReactNode {
  const { t } = useTranslation();
  const { describeDayCount, sortByName } = useFormatters();
  const { openDialog } = useDialog();
  const diary = useDiary();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const exercises = listActiveExercises(diary, bodyPart.id);
  const summary = joinParts([
    t('common.exerciseCount', { count: exercises.length }),
    describeDayCount(countDaysSinceTrained(diary, bodyPart.id, today)),
  ]);

  return (
    <RowGroup>
      <Row
        title={bodyPart.name}
        isExpanded={isExpanded}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Caption>{summary}</Caption>
      </Row>
      {isExpanded &&
        sortByName(exercises).map(exercise => (
          <ExerciseRow key={exercise.id} exercise={exercise} onPress={() => onPick(exercise)} />
        ))}
      {isExpanded && (
        <Row
          title={t('picker.newExercise')}
          icon={Plus}
          tone="emphasis"
          trailingIcon={null}
          onPress={() => openDialog(<NewExerciseDialog bodyPart={bodyPart} onAdded={onPick} />)}
        />
      )}
    </RowGroup>
  );
}

export function BodyPartAccordion({
  bodyParts,
  initialBodyPartId,
  onPick,
}: BodyPartAccordionProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function scrollToSection({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <PageContent ref={scrollViewRef} className="gap-2">
      {bodyParts.map(bodyPart => (
        <View
          key={bodyPart.id}
          onLayout={bodyPart.id === initialBodyPartId ? scrollToSection : undefined}
        >
          <BodyPartSection
            bodyPart={bodyPart}
            isInitiallyExpanded={bodyPart.id === initialBodyPartId || bodyParts.length === 1}
            onPick={onPick}
          />
        </View>
      ))}
    </PageContent>
  );
}
