import type { IconSource } from '@chalkmark/ui';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import type { ExerciseType } from '@/domain/model';

export const EXERCISE_ICONS: Record<ExerciseType, IconSource> = {
  strength: Dumbbell,
  cardio: HeartPulse,
};
