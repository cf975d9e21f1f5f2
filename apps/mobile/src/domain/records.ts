import type { Diary } from './diary/diary';
import { listDateSessions, listExerciseSessions } from './diary/queries';
import { convertSet } from './logValues';
import type { EntryKey, Id, LocalDate, Session, SetValues, StrengthSet, WeightUnit } from './model';
import { roundToTenth } from './rounding';
import { measureSession, type SessionMetric } from './sessionMetrics';
import { measureSet } from './setMetrics';

/** Weights are in one unit, rounded as displayed. 0 means none. */
type Scores = { oneRepMax: number; weight: number; bodyweightReps: number };

/** Each set counts in both units, so the same load entered in the other unit is no record. */
type ScoresByUnit = Record<WeightUnit, Scores>;

type RecordHistory = {
  recordSetIds: Set<Id>;
  /** What another set in the last scanned session must beat. Null if it cannot set a record. */
  scoresToBeat: ScoresByUnit | null;
};

const MAX_EXTRA_REPS_FOR_HINT = 3;

/** Assisted and warm-up sets neither set a record nor raise the figure to beat. */
function isRecordEligible(set: SetValues): boolean {
  return !set.assisted && !set.warmUp;
}

function scoreSet(set: SetValues): Scores {
  return {
    oneRepMax: roundToTenth(measureSet(set, 'oneRepMax', set.unit) ?? 0),
    weight: set.weight,
    bodyweightReps: set.weight === 0 ? set.reps : 0,
  };
}

function beatsScores(scores: Scores, best: Scores): boolean {
  return (
    scores.weight > best.weight ||
    (best.oneRepMax > 0 && scores.oneRepMax > best.oneRepMax) ||
    (best.bodyweightReps > 0 && scores.bodyweightReps > best.bodyweightReps)
  );
}

function mergeBestScores(first: Scores, second = first): Scores {
  return {
    oneRepMax: Math.max(first.oneRepMax, second.oneRepMax),
    weight: Math.max(first.weight, second.weight),
    bodyweightReps: Math.max(first.bodyweightReps, second.bodyweightReps),
  };
}

function addToBestScores(best: ScoresByUnit | null, set: SetValues): ScoresByUnit {
  return {
    kg: mergeBestScores(scoreSet(convertSet(set, 'kg')), best?.kg),
    lb: mergeBestScores(scoreSet(convertSet(set, 'lb')), best?.lb),
  };
}

function scanRecords(sessions: readonly Pick<Session, 'sets'>[]): RecordHistory {
  const recordSetIds = new Set<Id>();
  let best: ScoresByUnit | null = null;
  let isFirstSession = true;
  // Only more reps than before at a weight can raise a score, which spares scoring most sets.
  const mostRepsByWeight = { kg: new Map<number, number>(), lb: new Map<number, number>() };
  for (const session of sessions) {
    isFirstSession = best === null;
    for (const set of session.sets) {
      const mostReps = mostRepsByWeight[set.unit];
      if (set.reps <= (mostReps.get(set.weight) ?? 0) || !isRecordEligible(set)) continue;
      mostReps.set(set.weight, set.reps);

      if (best && !isFirstSession && beatsScores(scoreSet(set), best[set.unit]))
        recordSetIds.add(set.id);
      best = addToBestScores(best, set);
    }
  }
  return { recordSetIds, scoresToBeat: isFirstSession ? null : best };
}

/** The ids of the exercise's sets that were a record when they were performed. */
export function findRecordSetIds(diary: Diary, exerciseId: Id): ReadonlySet<Id> {
  return scanRecords(listExerciseSessions(diary, exerciseId)).recordSetIds;
}

/** The 1RM in `unit` that the entry's next set must beat, or null if that set cannot be a record. */
export function findOneRepMaxToBeat(
  diary: Diary,
  { date, exerciseId }: EntryKey,
  unit: WeightUnit,
): number | null {
  const sessions = listExerciseSessions(diary, exerciseId);
  const { scoresToBeat } = scanRecords([
    ...sessions.filter(session => session.date < date),
    sessions.find(session => session.date === date) ?? { sets: [] },
  ]);
  return scoresToBeat?.[unit].oneRepMax || null;
}

/** The fewest reps at the weight of `set` that beat `oneRepMax`, or null if out of reach. */
export function findRepsForRecord(set: SetValues, oneRepMax: number): number | null {
  if (!isRecordEligible(set)) return null;
  for (let reps = 1; reps <= set.reps + MAX_EXTRA_REPS_FOR_HINT; reps += 1) {
    if (scoreSet({ ...set, reps }).oneRepMax > oneRepMax) return reps;
  }
  return null;
}

/** The record sets of a day. */
export function listDateRecords(diary: Diary, date: LocalDate): StrengthSet[] {
  return listDateSessions(diary, date).flatMap(({ exerciseId, sets }) => {
    const recordSetIds = findRecordSetIds(diary, exerciseId);
    return sets.filter(set => recordSetIds.has(set.id));
  });
}

/** The highest `metric` of any session. Warm-ups are left out, except from a session's volume. */
export function findAllTimeBest(
  sessions: readonly Session[],
  metric: SessionMetric,
  unit: WeightUnit,
): number | undefined {
  const values = sessions.flatMap(session => {
    const sets = metric === 'volume' ? session.sets : session.sets.filter(isRecordEligible);
    return measureSession({ ...session, sets }, metric, unit)?.value ?? [];
  });
  return values.length > 0 ? Math.max(...values) : undefined;
}
