import { PressTarget, Text } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Id, LocalDate } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import { joinParts } from '@/formatting/joinParts';
import { useToday } from '@/stores/clockHooks';

type LastSessionProps<Log> = {
  date: LocalDate;
  logs: readonly Log[];
  describeLogs: (logs: readonly Log[]) => string[];
  onLoad: (log: Log) => void;
};

/** The previous session in grey. Pressing one of its logs loads it into the form. */
export function LastSession<Log extends { id: Id }>({
  date,
  logs,
  describeLogs,
  onLoad,
}: LastSessionProps<Log>): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const descriptions = describeLogs(logs);
  return (
    <View className="-mb-1 px-1">
      <Text variant="sectionLabel" tone="quiet">
        {joinParts([t('logger.lastTime'), formatDay(date, 'dayMonth', today)])}
      </Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {logs.map((log, index) => (
          <PressTarget
            key={log.id}
            feedback="opacity"
            aria-label={t('logger.useValues', { values: describeLogs([log]).join() })}
            hitSlop={{ top: 8, bottom: 8, left: 6 }}
            onPress={() => onLoad(log)}
            className="min-h-8 max-w-full flex-row items-center gap-1.5"
          >
            <Text tone="quiet" className="shrink">
              {descriptions[index]}
            </Text>
            {index < logs.length - 1 && <View className="size-0.75 rounded-full bg-quiet" />}
          </PressTarget>
        ))}
      </View>
    </View>
  );
}
