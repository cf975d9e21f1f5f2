import { deleteRow, putRow } from '../diary/change';
import type { Diary } from '../diary/diary';
import { listRows } from '../diary/queries';
import type { BodyWeight, Id, LocalDate } from '../model';
import type { DiaryEdit, EditContext } from './edit';

export function findBodyWeight(diary: Diary, date: LocalDate): BodyWeight | undefined {
  return listRows(diary, 'bodyWeights').findLast(bodyWeight => bodyWeight.date === date);
}

/** A day has one figure, so this replaces any earlier one. */
export function setBodyWeight(context: EditContext, fields: Omit<BodyWeight, 'id'>): DiaryEdit {
  const id = findBodyWeight(context.diary, fields.date)?.id ?? context.createId();
  return { change: [putRow('bodyWeights', { id, ...fields })] };
}

export function deleteBodyWeight(bodyWeightId: Id): DiaryEdit {
  return { change: [deleteRow('bodyWeights', bodyWeightId)] };
}
