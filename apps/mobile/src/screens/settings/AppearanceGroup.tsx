import { Caption, Row, RowGroup, Section, useDialog, type IconSource } from '@chalkmark/ui';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/menus/ActionMenu';
import { LANGUAGE_SETTINGS, THEME_SETTINGS } from '@/domain/settings';
import { useSettings, useUpdateSettings } from '@/stores/settingsHooks';

const OPTIONS = { theme: THEME_SETTINGS, language: LANGUAGE_SETTINGS };

function ChoiceSettingRow({
  setting,
  icon,
}: {
  setting: keyof typeof OPTIONS;
  icon: IconSource;
}): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useDialog();
  const value = useSettings()[setting];
  const updateSettings = useUpdateSettings();
  const title = t(`settings.${setting}`);
  const actions = OPTIONS[setting].map(option => ({
    label: t(`settings.options.${option}`),
    isSelected: option === value,
    onPress: () => updateSettings({ [setting]: option }),
  }));
  return (
    <Row
      title={title}
      icon={icon}
      onPress={() => openSheet(<ActionMenu title={title} actions={actions} />)}
    >
      <Caption>{t(`settings.options.${value}`)}</Caption>
    </Row>
  );
}

export function AppearanceGroup(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section label={t('settings.appearance')}>
      <RowGroup>
        <ChoiceSettingRow setting="theme" icon={SunMoon} />
        <ChoiceSettingRow setting="language" icon={Languages} />
      </RowGroup>
    </Section>
  );
}
