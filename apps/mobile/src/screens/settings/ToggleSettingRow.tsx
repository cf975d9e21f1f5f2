import { ToggleRow, type IconSource } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings, useUpdateSettings } from '@/stores/settingsHooks';

type ToggleSettingRowProps = {
  setting: 'autoStartTimer' | 'sound' | 'vibrate' | 'keepAwake';
  icon: IconSource;
};

export function ToggleSettingRow({ setting, icon }: ToggleSettingRowProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <ToggleRow
      label={t(`settings.${setting}`)}
      icon={icon}
      isOn={settings[setting]}
      onChange={isOn => updateSettings({ [setting]: isOn })}
    />
  );
}
