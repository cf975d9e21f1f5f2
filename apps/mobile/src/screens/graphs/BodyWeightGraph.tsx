import { Button, IconButton, Notice, useDialog } from '@chalkmark/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BodyWeightDialog } from '@/components/dialogs/BodyWeightDialog';
import { calculateBodyWeightTrend } from '@/domain/bodyWeightTrend';
import { listRows } from '@/domain/diary/queries';
import type { LocalDate } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import { useToday } from '@/stores/clockHooks';
import { useDiary } from '@/stores/diaryHooks';
import { useSettings } from '@/stores/settingsHooks';

import { GraphCard } from './GraphCard';

export function BodyWeightGraph(): ReactNode {
  const { t } = useTranslation();
  const { formatRounded } = useFormatters();
  const { openDialog } = useDialog();
  const { defaultUnit } = useSettings();
  const today = useToday();
  const points = calculateBodyWeightTrend(listRows(useDiary(), 'bodyWeights'), defaultUnit);
  const editBodyWeight = (date: LocalDate): void => openDialog(<BodyWeightDialog date={date} />);

  if (points.length === 0) {
    return (
      <Notice
        icon={Scale}
        title={t('graphs.noBodyWeightTitle')}
        message={t('graphs.noBodyWeightMessage')}
      >
        <Button label={t('workout.addBodyWeight')} onPress={() => editBodyWeight(today)} />
      </Notice>
    );
  }
  return (
    <GraphCard
      points={points}
      isHigherBetter={false}
      createFigure={value => ({ value: formatRounded(value), unit: defaultUnit })}
      describePoint={point =>
        t('graphs.weekAverage', { weight: formatRounded(point.average, defaultUnit) })
      }
      renderAccessory={point => (
        <IconButton
          variant="transparent"
          label={t('common.edit')}
          icon={Pencil}
          onPress={() => editBodyWeight(point.date)}
        />
      )}
    />
  );
}
