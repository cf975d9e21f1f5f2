import { Caption, PageContent } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';
import { MAX_TIMER_PRESET_COUNT, NUMBER_RULES } from '@/domain/limits';
import { formatSeconds } from '@/formatting/numberFormatters';
import { useSettings, useUpdateSettings } from '@/stores/settingsHooks';

import { NumberListEditor } from './NumberListEditor';

export function TimerPresetsScreen(): ReactNode {
  const { t } = useTranslation();
  const { timerPresetsSec } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <ScreenFrame title={t('timer.presets')} caption={t('timer.restTimer')}>
      <PageContent>
        <NumberListEditor
          values={timerPresetsSec}
          rule={NUMBER_RULES.timerPresetSec}
          maxCount={MAX_TIMER_PRESET_COUNT}
          unit={t('common.secondUnit')}
          dialogTitle={t('settings.restLength')}
          addLabel={t('settings.addPreset')}
          formatValue={formatSeconds}
          onChange={values => updateSettings({ timerPresetsSec: values })}
        />
        <Caption className="px-1">{t('settings.presetsHelp')}</Caption>
      </PageContent>
    </ScreenFrame>
  );
}
