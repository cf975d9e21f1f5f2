import { Caption, Row, RowGroup, Section, SegmentedPicker } from '@chalkmark/ui';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Sun from 'lucide-react-native/icons/sun';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/components/useStackNavigation';
import { WEIGHT_UNITS } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import { useSettings, useUpdateSettings } from '@/stores/settingsHooks';

import { ToggleSettingRow } from './ToggleSettingRow';

export function TrainingGroup(): ReactNode {
  const { t } = useTranslation();
  const { formatExact } = useFormatters();
  const navigation = useStackNavigation();
  const { defaultUnit, barbells } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section label={t('settings.training')}>
      <RowGroup>
        <Row title={t('settings.defaultUnit')} icon={Weight}>
          <SegmentedPicker
            isInline
            label={t('settings.defaultUnit')}
            options={WEIGHT_UNITS}
            getOptionLabel={unit => unit}
            value={defaultUnit}
            onChange={unit => updateSettings({ defaultUnit: unit })}
          />
        </Row>
        <Row
          title={t('settings.barAndPlates')}
          icon={CircleDot}
          onPress={() => navigation.navigate('Plates')}
        >
          <Caption>{formatExact(barbells[defaultUnit].barWeight, defaultUnit)}</Caption>
        </Row>
        <ToggleSettingRow setting="keepAwake" icon={Sun} />
      </RowGroup>
    </Section>
  );
}
