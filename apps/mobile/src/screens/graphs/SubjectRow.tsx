import { Row } from '@chalkmark/ui';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EXERCISE_ICONS } from '@/components/exerciseIcons';
import { describeExercise } from '@/formatting/describeExercise';
import type { GraphSubject } from '@/routes';
import { useDiary } from '@/stores/diaryHooks';

/** Names what a graph shows. */
export function SubjectRow({
  subject,
  onPress,
}: {
  subject: GraphSubject;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const diary = useDiary();
  switch (subject.type) {
    case 'weeklySets':
      return (
        <Row
          title={t('graphs.weeklySets')}
          caption={t('graphs.weeklySetsCaption')}
          icon={ChartColumn}
          onPress={onPress}
        />
      );
    case 'bodyWeight':
      return (
        <Row
          title={t('common.bodyWeight')}
          caption={t('graphs.bodyWeightCaption')}
          icon={Scale}
          onPress={onPress}
        />
      );
    case 'exercise': {
      const exercise = diary.rows.exercises.get(subject.exerciseId);
      if (!exercise) return null;
      return (
        <Row
          title={exercise.name}
          caption={describeExercise(t, diary, exercise)}
          icon={EXERCISE_ICONS[exercise.type]}
          onPress={onPress}
        />
      );
    }
  }
}
