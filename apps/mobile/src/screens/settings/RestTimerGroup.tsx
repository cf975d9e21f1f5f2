import { Caption, Row, RowGroup, Section } from '@chalkmark/ui';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/components/useStackNavigation';
import { joinParts } from '@/formatting/joinParts';
import { formatSeconds } from '@/formatting/numberFormatters';
import { useSettings } from '@/stores/settingsHooks';
import { useServices } from '@/stores/StoresContext';

import { ToggleSettingRow } from './ToggleSettingRow';

export function RestTimerGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { timerPresetsSec } = useSettings();
  const { openExactAlarmSettings } = useServices().alerts;
  return (
    <Section label={t('timer.restTimer')}>
      <RowGroup>
        <Row
          title={t('timer.presets')}
          icon={Timer}
          onPress={() => navigation.navigate('TimerPresets')}
        >
          <Caption>{joinParts(timerPresetsSec.map(formatSeconds))}</Caption>
        </Row>
        <ToggleSettingRow setting="autoStartTimer" icon={Play} />
        <ToggleSettingRow setting="sound" icon={Volume2} />
        <ToggleSettingRow setting="vibrate" icon={Vibrate} />
        {openExactAlarmSettings && (
          <Row
            title={t('settings.exactAlarms')}
            caption={t('settings.exactAlarmsCaption')}
            icon={AlarmClock}
            onPress={() => void openExactAlarmSettings()}
          />
        )}
      </RowGroup>
    </Section>
  );
}
