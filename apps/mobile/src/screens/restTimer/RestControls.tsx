import { Button, PageFooter, SegmentedPicker } from '@chalkmark/ui';
import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdjustRestButton } from '@/components/timer/AdjustRestButton';
import { editExercise } from '@/domain/edits/exercises';
import type { Id } from '@/domain/model';
import type { TimerState } from '@/domain/timer';
import { formatSeconds } from '@/formatting/numberFormatters';
import { useDiaryActions } from '@/stores/diaryHooks';
import { useSettings } from '@/stores/settingsHooks';
import { useTimerActions } from '@/stores/timerHooks';

const ADJUST_BUTTON_CLASS = 'min-h-14 min-w-14 bg-card';

type RestControlsProps = {
  status: TimerState['status'];
  presetSec: number;
  /** The exercise that remembers the chosen preset. */
  exerciseId: Id | undefined;
};

export function RestControls({ status, presetSec, exerciseId }: RestControlsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timerPresetsSec } = useSettings();
  const { applyEdit } = useDiaryActions();
  const { startRest, pauseRest, resumeRest, resetRest, stopRest } = useTimerActions();
  const isStopped = status === 'idle' || status === 'done';

  function choosePreset(restSec: number): void {
    startRest(restSec);
    if (exerciseId) applyEdit(context => editExercise(context, exerciseId, { restSec }));
  }

  function stopAndClose(): void {
    stopRest();
    navigation.goBack();
  }

  const startAction = { label: t('timer.start'), icon: Play, onPress: () => startRest(presetSec) };
  const mainAction = {
    idle: startAction,
    done: startAction,
    running: { label: t('timer.pause'), icon: Pause, onPress: pauseRest },
    paused: { label: t('timer.resume'), icon: Play, onPress: resumeRest },
  }[status];

  return (
    <PageFooter>
      <SegmentedPicker
        label={t('timer.presets')}
        options={timerPresetsSec}
        getOptionLabel={formatSeconds}
        value={presetSec}
        onChange={choosePreset}
      />
      <View className="my-1 flex-row items-center gap-2">
        <AdjustRestButton direction={-1} disabled={isStopped} className={ADJUST_BUTTON_CLASS} />
        <Button isLarge className="flex-1" {...mainAction} />
        <AdjustRestButton direction={1} disabled={isStopped} className={ADJUST_BUTTON_CLASS} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('timer.reset')}
          icon={RotateCcw}
          variant="onPage"
          disabled={status === 'idle'}
          onPress={resetRest}
          className="min-w-2/5 grow"
        />
        <Button
          label={t('timer.stop')}
          icon={Square}
          variant="onPage"
          disabled={status === 'idle'}
          onPress={stopAndClose}
          className="min-w-2/5 grow"
        />
      </View>
    </PageFooter>
  );
}
