import type { TFunction } from 'i18next';

import type { Diary } from '@/domain/diary/diary';
import { listExerciseSessions } from '@/domain/diary/queries';
import type { Exercise } from '@/domain/model';

import { joinParts } from './joinParts';

/** "Chest · 148 sessions". */
export function describeExercise(t: TFunction, diary: Diary, exercise: Exercise): string {
  return joinParts([
    diary.rows.bodyParts.get(exercise.bodyPartId)?.name,
    t('common.sessionCount', { count: listExerciseSessions(diary, exercise.id).length }),
    exercise.deletedAt !== null && t('common.deletedTag'),
  ]);
}
