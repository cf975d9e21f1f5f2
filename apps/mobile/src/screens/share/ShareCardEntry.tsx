import { Caption, Text } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Session, StrengthSet } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';

type ShareCardEntryProps = {
  name: string;
  session: Session;
  records: readonly StrengthSet[];
  /** A line for each set, and not one for the whole exercise. */
  isItemized: boolean;
};

export function ShareCardEntry({
  name,
  session,
  records,
  isItemized,
}: ShareCardEntryProps): ReactNode {
  const { t } = useTranslation();
  const { describeSet, describeLogs } = useFormatters();
  const recordLabel = (
    <Text variant="strong" tone="emphasis">
      {t('common.record')}
    </Text>
  );

  return (
    <View
      className={`border-t border-panel-control ${isItemized ? 'gap-0.5 pt-3' : '-mb-1.5 pt-1.5'}`}
    >
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant={isItemized ? 'heading' : 'strong'}>{name}</Text>
        {!isItemized && session.sets.some(set => records.includes(set)) && recordLabel}
      </View>
      {isItemized ? (
        session.sets.map(set => (
          <View key={set.id} className="flex-row flex-wrap gap-x-2">
            <Text tone="quiet">{describeSet(set)}</Text>
            {set.assisted && (
              <Text variant="strong" tone="quiet">
                {t('common.assistedBadge')}
              </Text>
            )}
            {records.includes(set) && recordLabel}
          </View>
        ))
      ) : (
        <Caption>{describeLogs(session)}</Caption>
      )}
    </View>
  );
}
