import { Row } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MoreButton } from '@/components/menus/MoreButton';
import { useSaveRoutineAction } from '@/components/menus/useSaveRoutineAction';
import { getRow, listDateSessions, listTrainedBodyParts } from '@/domain/diary/queries';
import type { LocalDate } from '@/domain/model';
import { countDaysSince } from '@/domain/staleness';
import { useFormatters } from '@/formatting/FormattersContext';
import { joinNames, joinParts } from '@/formatting/joinParts';
import { useToday } from '@/stores/clockHooks';
import { useDiary } from '@/stores/diaryHooks';

export function RecentWorkoutRow({
  date,
  onPress,
}: {
  date: LocalDate;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const diary = useDiary();
  const today = useToday();
  const saveRoutineAction = useSaveRoutineAction(date);
  const sessions = listDateSessions(diary, date);
  const title = joinNames(listTrainedBodyParts(diary, sessions));
  const dateText = joinParts([
    t('routines.daysAgo', { count: countDaysSince(date, today) }),
    formatDay(date, 'shortWeekdayDayMonth', today),
  ]);
  const exerciseNames = joinNames(
    sessions.map(({ exerciseId }) => getRow(diary, 'exercises', exerciseId)),
  );
  const caption = `${dateText}\n${exerciseNames}`;
  return (
    <Row
      title={title}
      caption={caption}
      maxCaptionLineCount={3}
      onPress={onPress}
      action={<MoreButton title={title} actions={[saveRoutineAction]} />}
    />
  );
}
