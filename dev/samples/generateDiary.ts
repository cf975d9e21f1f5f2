import { shiftDate } from '@/domain/dates';
import { putRow, type DiaryChange } from '@/domain/diary/change';
import { applyChange, createEmptyDiary, type Diary } from '@/domain/diary/diary';
import { listRows } from '@/domain/diary/queries';
import type { EditContext } from '@/domain/edits/edit';
import { appendLogs, prepareWorkout } from '@/domain/edits/logging';
import { addStarterExercises } from '@/domain/edits/starterExercises';
import type { ExerciseLogs, Id, LocalDate, WithId } from '@/domain/model';
import { roundToTenth } from '@/domain/rounding';

import { generateCardioLog, generateSets, getStrengthFactor } from './generateLogs';
import { createRandomSource, type RandomSource } from './random';
import { TRAINING_DAYS } from './trainingPlan';

const BREAK_PROBABILITY = 0.015;
const BREAK_DAY_COUNT = 14;

type DiaryOptions = { workoutCount: number; seed: number; today: LocalDate };

function createId(): Id {
  return crypto.randomUUID();
}

function addId<Values>(values: Values): WithId<Values> {
  return { ...values, id: createId() };
}

/** About 200 dates a year, with a few breaks, oldest first. The last one is yesterday. */
function generateDates(
  { workoutCount, today }: DiaryOptions,
  getRandom: RandomSource,
): LocalDate[] {
  const dates: LocalDate[] = [];
  let date = shiftDate(today, -1, 'day');
  while (dates.length < workoutCount) {
    dates.push(date);
    const gapDayCount =
      getRandom() < BREAK_PROBABILITY ? BREAK_DAY_COUNT : 1 + Math.floor(getRandom() * 2.2);
    date = shiftDate(date, -gapDayCount, 'day');
  }
  return dates.reverse();
}

/** A believable diary with 25 sets in each workout. */
export function generateDiary(options: DiaryOptions): Diary {
  const getRandom = createRandomSource(options.seed);
  const now = Date.parse(options.today);
  const emptyContext: EditContext = { diary: createEmptyDiary(), drafts: [], now, createId };
  const diary = applyChange(emptyContext.diary, addStarterExercises(emptyContext, 'en').change);
  const idByName = new Map(listRows(diary, 'exercises').map(({ name, id }) => [name, id]));

  function getExerciseId(name: string): Id {
    const id = idByName.get(name);
    if (!id) throw new Error(`The catalog has no exercise named ${name}`);
    return id;
  }

  function generateWorkout(date: LocalDate, index: number): DiaryChange {
    const { lifts = [], cardioName } = TRAINING_DAYS[index % TRAINING_DAYS.length] ?? {};
    const logs: ExerciseLogs[] = lifts.map(lift => ({
      exerciseId: getExerciseId(lift.name),
      sets: generateSets(lift, getStrengthFactor(index), getRandom).map(addId),
      cardioLogs: [],
    }));
    if (cardioName && getRandom() < 0.6) {
      const cardioLogs = [addId(generateCardioLog(getRandom))];
      logs.push({ exerciseId: getExerciseId(cardioName), sets: [], cardioLogs });
    }
    const context = { ...emptyContext, diary, now: Date.parse(date) };
    const weight = roundToTenth(79 + 2.5 * Math.sin(index / 45) + getRandom());
    return [
      ...appendLogs(context, prepareWorkout(context, date), logs),
      putRow('bodyWeights', { id: createId(), date, weight, unit: 'kg' }),
    ];
  }

  const routines = TRAINING_DAYS.slice(-1).map(({ name, lifts }) => {
    const exerciseIds = lifts.map(lift => getExerciseId(lift.name));
    return putRow('routines', { id: createId(), name, exerciseIds, createdAt: now });
  });
  return applyChange(diary, [
    ...generateDates(options, getRandom).flatMap(generateWorkout),
    ...routines,
  ]);
}
