import { SegmentedPicker } from '@chalkmark/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordTag } from '@/components/tags';
import { listExerciseSessions } from '@/domain/diary/queries';
import type { Exercise, ExerciseType, Session } from '@/domain/model';
import { findRecordSetIds } from '@/domain/records';
import {
  GRAPH_METRICS,
  isBodyweightOnly,
  measureSession,
  type SessionMetric,
} from '@/domain/sessionMetrics';
import { useFormatters } from '@/formatting/FormattersContext';
import { useMetricFigure } from '@/formatting/useMetricFigure';
import { useDiary } from '@/stores/diaryHooks';
import { useSettings } from '@/stores/settingsHooks';

import { GraphCard } from './GraphCard';
import { RecordsPanel } from './RecordsPanel';

/** The metrics that say most about the exercise, the default one first. */
function listKeyMetrics(
  type: ExerciseType,
  sessions: readonly Session[],
): [SessionMetric, ...SessionMetric[]] {
  if (type === 'cardio') return ['duration', 'distance'];
  if (sessions.every(session => session.sets.every(set => set.assisted))) return ['volume'];
  return isBodyweightOnly(sessions) ? ['reps'] : ['oneRepMax', 'weight', 'volume'];
}

export function ExerciseGraph({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const { describeSet } = useFormatters();
  const createFigure = useMetricFigure();
  const { defaultUnit } = useSettings();
  const diary = useDiary();
  const sessions = listExerciseSessions(diary, exercise.id);
  const recordSetIds = findRecordSetIds(diary, exercise.id);
  const keyMetrics = listKeyMetrics(exercise.type, sessions);
  const [metric, setMetric] = useState(keyMetrics[0]);
  const points = sessions.flatMap(session => {
    const measurement = measureSession(session, metric, defaultUnit);
    return measurement ? { ...measurement, date: session.date, sets: session.sets } : [];
  });

  return (
    <>
      <SegmentedPicker<SessionMetric>
        label={t('graphs.metric')}
        options={GRAPH_METRICS[exercise.type]}
        getOptionLabel={option => t(`metrics.${option}`)}
        value={metric}
        onChange={setMetric}
      />
      <GraphCard
        points={points}
        minValueStep={metric === 'duration' ? 60 : 1}
        isHigherBetter
        createFigure={value => createFigure(metric, value)}
        describePoint={point => point.set && describeSet(point.set)}
        renderAccessory={point => point.sets.some(set => recordSetIds.has(set.id)) && <RecordTag />}
      />
      <RecordsPanel sessions={sessions} metrics={keyMetrics} />
    </>
  );
}
