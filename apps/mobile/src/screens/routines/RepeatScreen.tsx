import { Caption, PageContent, RowGroup, Section } from '@chalkmark/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';
import { useApplyPlan } from '@/components/useApplyPlan';
import { listRows } from '@/domain/diary/queries';
import { copyWorkout } from '@/domain/edits/planning';
import { planRoutine } from '@/domain/edits/routines';
import { listRepeatableWorkoutDates } from '@/domain/recentWorkouts';
import { useFormatters } from '@/formatting/FormattersContext';
import type { ScreenProps } from '@/routes';
import { useDiary } from '@/stores/diaryHooks';
import { useLoggingDate } from '@/stores/useLoggingDate';

import { RecentWorkoutRow } from './RecentWorkoutRow';
import { RoutineRow } from './RoutineRow';

export function RepeatScreen({ route }: ScreenProps<'Repeat'>): ReactNode {
  const { t } = useTranslation();
  const { sortByName } = useFormatters();
  const navigation = useNavigation();
  const applyPlan = useApplyPlan();
  const diary = useDiary();
  const date = useLoggingDate(route.params.date);
  const routines = sortByName(listRows(diary, 'routines'));
  const recentDates = listRepeatableWorkoutDates(diary, date);

  const applyPlanAndClose: typeof applyPlan = createPlan => {
    applyPlan(createPlan);
    navigation.goBack();
  };

  return (
    <ScreenFrame title={t('routines.repeatTitle')} caption={t('routines.repeatCaption')}>
      <PageContent className="gap-5">
        {routines.length > 0 && (
          <Section label={t('routines.routines')}>
            <RowGroup>
              {routines.map(routine => (
                <RoutineRow
                  key={routine.id}
                  routine={routine}
                  onPress={() => applyPlanAndClose(context => planRoutine(context, routine, date))}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        {recentDates.length > 0 && (
          <Section label={t('routines.recentWorkouts')}>
            <RowGroup>
              {recentDates.map(sourceDate => (
                <RecentWorkoutRow
                  key={sourceDate}
                  date={sourceDate}
                  onPress={() =>
                    applyPlanAndClose(context => copyWorkout(context, sourceDate, date))
                  }
                />
              ))}
            </RowGroup>
          </Section>
        )}
        {routines.length === 0 && <Caption className="px-1">{t('routines.howToSave')}</Caption>}
      </PageContent>
    </ScreenFrame>
  );
}
