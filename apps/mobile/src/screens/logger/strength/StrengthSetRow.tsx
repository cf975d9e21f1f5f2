import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SetTags } from '@/components/tags';
import type { Id, SetValues, WithId } from '@/domain/model';
import { measureSet } from '@/domain/setMetrics';
import { useFormatters } from '@/formatting/FormattersContext';
import { MISSING_FIGURE } from '@/formatting/numberFormatters';

import { LogRow } from '../LogRow';

type StrengthSetRowProps = {
  set: WithId<SetValues>;
  ordinal: number;
  isPlanned: boolean;
  isRecord: boolean;
  isEdited: boolean;
  onPress: (set: WithId<SetValues>) => void;
  onDelete: (setId: Id) => void;
};

// The compiler does not memoize the elements of a mapped list.
export const StrengthSetRow = memo(function StrengthSetRow({
  set,
  ordinal,
  isPlanned,
  isRecord,
  isEdited,
  onPress,
  onDelete,
}: StrengthSetRowProps): ReactNode {
  const { t } = useTranslation();
  const { describeSet, formatRounded } = useFormatters();
  const oneRepMax = measureSet(set, 'oneRepMax', set.unit);
  return (
    <LogRow
      ordinal={ordinal}
      title={describeSet(set)}
      detail={
        oneRepMax === null
          ? MISSING_FIGURE
          : t('logger.oneRepMax', { weight: formatRounded(oneRepMax, set.unit) })
      }
      isPlanned={isPlanned}
      isEdited={isEdited}
      onPress={() => onPress(set)}
      onDelete={() => onDelete(set.id)}
    >
      <SetTags set={set} isRecord={isRecord} />
    </LogRow>
  );
});
