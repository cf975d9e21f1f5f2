import {
  Caption,
  PageContent,
  Row,
  RowGroup,
  Section,
  SegmentedPicker,
  useDialog,
} from '@chalkmark/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberDialog } from '@/components/dialogs/NumberDialog';
import { ScreenFrame } from '@/components/ScreenFrame';
import { MAX_PLATE_SIZE_COUNT, NUMBER_RULES } from '@/domain/limits';
import { WEIGHT_UNITS } from '@/domain/model';
import type { BarbellSetup } from '@/domain/settings';
import { useFormatters } from '@/formatting/FormattersContext';
import { useSettings, useUpdateSettings } from '@/stores/settingsHooks';

import { NumberListEditor } from './NumberListEditor';

export function PlatesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatExact } = useFormatters();
  const { openDialog } = useDialog();
  const { defaultUnit, barbells } = useSettings();
  const updateSettings = useUpdateSettings();
  const [unit, setUnit] = useState(defaultUnit);
  const { barWeight, plateWeights } = barbells[unit];

  function updateSetup(changes: Partial<BarbellSetup>): void {
    updateSettings({ barbells: { ...barbells, [unit]: { ...barbells[unit], ...changes } } });
  }

  function editBarWeight(): void {
    openDialog(
      <NumberDialog
        title={t('settings.bar')}
        unit={unit}
        rule={NUMBER_RULES.barWeight}
        initialValue={barWeight}
        onSave={value => updateSetup({ barWeight: value })}
      />,
    );
  }

  return (
    <ScreenFrame title={t('settings.barAndPlates')}>
      <PageContent className="gap-4">
        <SegmentedPicker
          label={t('settings.unit')}
          options={WEIGHT_UNITS}
          getOptionLabel={option => option}
          value={unit}
          onChange={setUnit}
        />
        <RowGroup>
          <Row title={t('settings.bar')} onPress={editBarWeight}>
            <Caption>{formatExact(barWeight, unit)}</Caption>
          </Row>
        </RowGroup>
        <Section label={t('settings.plates')}>
          <NumberListEditor
            values={plateWeights}
            rule={NUMBER_RULES.plateWeight}
            maxCount={MAX_PLATE_SIZE_COUNT}
            unit={unit}
            dialogTitle={t('settings.plate')}
            addLabel={t('settings.addPlate')}
            formatValue={value => formatExact(value, unit)}
            onChange={values => updateSetup({ plateWeights: values.toReversed() })}
          />
        </Section>
        <Caption className="px-1">{t('settings.platesHelp')}</Caption>
      </PageContent>
    </ScreenFrame>
  );
}
