import { Row } from '@chalkmark/ui';
import type { ReactNode } from 'react';

import { listExerciseSessions } from '@/domain/diary/queries';
import type { Exercise, Session } from '@/domain/model';
import { findBestSet } from '@/domain/setMetrics';
import { countDaysSince } from '@/domain/staleness';
import { sumCardioLogs } from '@/domain/totals';
import { useFormatters, type Formatters } from '@/formatting/FormattersContext';
import { joinParts } from '@/formatting/joinParts';
import { formatSeconds } from '@/formatting/numberFormatters';
import { useToday } from '@/stores/clockHooks';
import { useDiaryState } from '@/stores/diaryHooks';

import { EXERCISE_ICONS } from './exerciseIcons';

type ExerciseRowProps = {
  exercise: Exercise;
  bodyPartName?: string;
  onPress: () => void;
  action?: ReactNode;
};

function describeHighlight({ describeSet }: Formatters, { sets, cardioLogs }: Session): string {
  const topSet = findBestSet(sets, 'weight', 'kg')?.set ?? sets[0];
  return topSet ? describeSet(topSet) : formatSeconds(sumCardioLogs(cardioLogs, 'km').durationSec);
}

/** An exercise with the top set of its latest session, and how long ago that was. */
export function ExerciseRow({
  exercise,
  bodyPartName,
  onPress,
  action,
}: ExerciseRowProps): ReactNode {
  const formatters = useFormatters();
  const today = useToday();
  const session = useDiaryState(({ diary }) => listExerciseSessions(diary, exercise.id).at(-1));
  const caption = joinParts([
    bodyPartName,
    session && describeHighlight(formatters, session),
    session && formatters.describeDayCount(countDaysSince(session.date, today)),
  ]);
  return (
    <Row
      title={exercise.name}
      caption={caption}
      icon={EXERCISE_ICONS[exercise.type]}
      onPress={onPress}
      action={action}
    />
  );
}
