import { DarkScope, IconButton, Page, PageContent, Text } from '@chalkmark/ui';
import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectTimerPreset } from '@/domain/timer';
import type { ScreenProps } from '@/routes';
import { useDiaryState } from '@/stores/diaryHooks';
import { useSettings } from '@/stores/settingsHooks';
import { useTimerState } from '@/stores/timerHooks';

import { CountdownRing } from './CountdownRing';
import { RestControls } from './RestControls';
import { UpNext } from './UpNext';

export function RestTimerScreen({ route }: ScreenProps<'RestTimer'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timerPresetsSec } = useSettings();
  const timer = useTimerState();
  const entryKey = route.params;
  const exercise = useDiaryState(
    ({ diary }) => entryKey && diary.rows.exercises.get(entryKey.exerciseId),
  );
  const presetSec =
    timer.status === 'idle'
      ? selectTimerPreset(timerPresetsSec, exercise?.restSec)
      : timer.presetSec;

  return (
    <DarkScope>
      <StatusBar style="light" />
      <Page>
        <View className="min-h-19 flex-row items-center pr-17 pl-5">
          <IconButton
            label={t('navigation.back')}
            icon={ChevronDown}
            onPress={() => navigation.goBack()}
          />
          <Text role="heading" variant="heading" className="flex-1 text-center">
            {t('timer.title')}
          </Text>
        </View>
        <PageContent className="items-center justify-center gap-6">
          <CountdownRing timer={timer} presetSec={presetSec} />
          {entryKey && <UpNext entryKey={entryKey} />}
        </PageContent>
        <RestControls status={timer.status} presetSec={presetSec} exerciseId={exercise?.id} />
      </Page>
    </DarkScope>
  );
}
