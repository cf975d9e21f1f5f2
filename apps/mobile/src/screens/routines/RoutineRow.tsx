import { IconButton, Row } from '@chalkmark/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/components/useStackNavigation';
import { listRoutineExercises } from '@/domain/edits/routines';
import type { Routine } from '@/domain/model';
import { joinNames } from '@/formatting/joinParts';
import { useDiary } from '@/stores/diaryHooks';

export function RoutineRow({
  routine,
  onPress,
}: {
  routine: Routine;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const exercises = listRoutineExercises(useDiary(), routine);
  const editButton = (
    <IconButton
      label={t('routines.edit', { name: routine.name })}
      icon={Pencil}
      variant="transparent"
      onPress={() => navigation.navigate('Routine', { routineId: routine.id })}
    />
  );
  return (
    <Row
      title={routine.name}
      caption={joinNames(exercises)}
      onPress={onPress}
      action={editButton}
    />
  );
}
