import { Card, FigureRow, Text } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SetTags } from '@/components/tags';
import type { Id, Session } from '@/domain/model';
import { isBodyweightOnly, measureSession, type SessionMetric } from '@/domain/sessionMetrics';
import { useFormatters } from '@/formatting/FormattersContext';
import { useMetricFigure } from '@/formatting/useMetricFigure';
import { useToday } from '@/stores/clockHooks';
import { useSettings } from '@/stores/settingsHooks';

type SessionCardProps = { session: Session; recordSetIds: ReadonlySet<Id> };

function listSummaryMetrics(session: Session): SessionMetric[] {
  if (session.sets.length === 0) return ['duration', 'distance', 'pace', 'calories'];
  return isBodyweightOnly([session]) ? ['reps'] : ['weight', 'volume', 'oneRepMax'];
}

export function SessionCard({ session, recordSetIds }: SessionCardProps): ReactNode {
  const { formatDay, describeSet, describeCardioLog } = useFormatters();
  const createFigure = useMetricFigure();
  const { defaultUnit } = useSettings();
  const today = useToday();
  const figures = listSummaryMetrics(session).map(metric =>
    createFigure(metric, measureSession(session, metric, defaultUnit)?.value),
  );

  // Index keys let the list reuse these views when it recycles the card for another session.
  return (
    <Card className="mb-2 gap-2 p-4">
      <Text role="heading" aria-level={2} variant="heading">
        {formatDay(session.date, 'weekdayDayMonth', today)}
      </Text>
      <View className="gap-0.5">
        {session.sets.map((set, index) => (
          <View
            key={index}
            className="min-h-6 flex-row flex-wrap content-center items-center gap-x-2"
          >
            <Text>{describeSet(set)}</Text>
            <SetTags set={set} isRecord={recordSetIds.has(set.id)} />
          </View>
        ))}
        {session.cardioLogs.length > 1 &&
          session.cardioLogs.map((log, index) => <Text key={index}>{describeCardioLog(log)}</Text>)}
      </View>
      <View className="border-t border-divider pt-3">
        <FigureRow figures={figures} isCompact />
      </View>
    </Card>
  );
}
