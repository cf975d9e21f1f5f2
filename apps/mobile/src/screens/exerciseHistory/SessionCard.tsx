import { Card, FigureRow, IconButton, Text } from '@chalkmark/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SetTags } from '@/components/tags';
import { useStackNavigation } from '@/components/useStackNavigation';
import type { Id, Session } from '@/domain/model';
import { isBodyweightOnly, measureSession, type SessionMetric } from '@/domain/sessionMetrics';
import { useFormatters } from '@/formatting/FormattersContext';
import { useMetricFigure } from '@/formatting/useMetricFigure';
import { useToday } from '@/stores/clockHooks';
import { useSettings } from '@/stores/settingsHooks';

type SessionCardProps = { session: Session; recordSetIds: ReadonlySet<Id> };

function listSummaryMetrics(session: Session): SessionMetric[] {
  if (session.sets.length === 0) return ['duration', 'distance', 'pace', 'calories'];
  if (!isBodyweightOnly([session])) return ['weight', 'volume', 'oneRepMax'];
  return session.sets.some(set => set.weight > 0) ? ['reps', 'volume'] : ['reps'];
}

export function SessionCard({ session, recordSetIds }: SessionCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDay, describeSet, describeCardioLog } = useFormatters();
  const createFigure = useMetricFigure();
  const { defaultUnit } = useSettings();
  const today = useToday();
  const figures = listSummaryMetrics(session).flatMap(metric => {
    const measurement = measureSession(session, metric, defaultUnit);
    const isOptionalField = session.sets.length === 0;
    return measurement || !isOptionalField ? createFigure(metric, measurement?.value) : [];
  });
  const { date, exerciseId } = session;
  const day = formatDay(date, 'weekdayDayMonth', today);

  return (
    <Card className="mb-2 gap-2 p-4">
      <View className="-my-3 -mr-3 flex-row items-center">
        <Text role="heading" aria-level={2} variant="heading" className="flex-1 py-3">
          {day}
        </Text>
        <IconButton
          label={t('history.editSession', { day })}
          icon={ChevronRight}
          variant="transparent"
          onPress={() => navigation.navigate('Logger', { date, exerciseId })}
        />
      </View>
      <View className="gap-0.5">
        {session.sets.map(set => (
          <View
            key={set.id}
            className="min-h-6 flex-row flex-wrap content-center items-center gap-x-2"
          >
            <Text>{describeSet(set)}</Text>
            <SetTags set={set} isRecord={recordSetIds.has(set.id)} />
          </View>
        ))}
        {session.cardioLogs.length > 1 &&
          session.cardioLogs.map(log => <Text key={log.id}>{describeCardioLog(log)}</Text>)}
      </View>
      <View className="border-t border-divider pt-3">
        <FigureRow figures={figures} isCompact />
      </View>
    </Card>
  );
}
