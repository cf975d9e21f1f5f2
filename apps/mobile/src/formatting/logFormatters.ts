import type { TFunction } from 'i18next';

import type {
  CardioValues,
  DistanceUnit,
  ExerciseLogs,
  SetValues,
  WeightUnit,
} from '@/domain/model';
import { sumCardioLogs, type WorkoutTotals } from '@/domain/totals';

import { joinParts } from './joinParts';
import { formatSeconds, NO_BREAK_SPACE, type NumberFormatters } from './numberFormatters';

export type LogFormatters = {
  /** "80 kg × 5" or "Bodyweight × 12". */
  describeSet: (set: SetValues) => string;
  /** One text per set. A shared unit, or "Bodyweight" for a run of sets, stands only once. */
  describeSets: (sets: readonly SetValues[]) => string[];
  /** "20:00 · 3.2 km · 6:15 /km · 210 kcal". */
  describeCardioLog: (log: CardioValues) => string;
  describeLogs: (logs: ExerciseLogs) => string;
  /** "5 sets · 2,940 kg · 20:00 cardio". */
  describeTotals: (totals: WorkoutTotals, unit: WeightUnit) => string;
  /** "Never", "Today", "1 day" or "n days". */
  describeDayCount: (dayCount: number | null) => string;
};

export function getPaceUnit(distanceUnit: DistanceUnit): string {
  return `/${distanceUnit}`;
}

/** The result is never split across lines. */
function joinWords(words: readonly (string | number | false)[]): string {
  return words
    .filter(word => word !== false)
    .join(' ')
    .replaceAll(' ', NO_BREAK_SPACE);
}

export function createLogFormatters(
  t: TFunction,
  { formatExact, formatRounded }: NumberFormatters,
): LogFormatters {
  function describeSet({ weight, unit, reps }: SetValues): string {
    const load = weight === 0 ? t('common.bodyweight') : formatExact(weight, unit);
    return `${load} ${joinWords(['×', reps])}`;
  }

  function describeSets(sets: readonly SetValues[]): string[] {
    const canShareUnit = sets.every(
      set => set.weight > 0 && !set.assisted && set.unit === sets[0]?.unit,
    );
    return sets.map((set, index) => {
      if (canShareUnit) {
        return joinWords([
          formatExact(set.weight),
          '×',
          set.reps,
          index === sets.length - 1 && set.unit,
        ]);
      }
      const repeatsBodyweight = set.weight === 0 && sets[index - 1]?.weight === 0;
      return joinWords([
        repeatsBodyweight ? set.reps : describeSet(set),
        set.assisted && t('common.assistedBadge'),
      ]);
    });
  }

  function describeCardioLog(log: CardioValues): string {
    const { distance, distanceUnit, paceSec } = sumCardioLogs([log], log.distanceUnit ?? 'km');
    return joinParts([
      formatSeconds(log.durationSec),
      distance !== null && formatExact(distance, distanceUnit),
      paceSec !== null && joinWords([formatSeconds(paceSec), getPaceUnit(distanceUnit)]),
      log.calories !== null && formatExact(log.calories, t('common.calorieUnit')),
    ]);
  }

  return {
    describeSet,
    describeSets,
    describeCardioLog,
    describeLogs: ({ sets, cardioLogs }) =>
      sets.length > 0
        ? joinParts(describeSets(sets))
        : cardioLogs.map(describeCardioLog).join('\n'),
    describeTotals: ({ setCount, volume, cardio }, unit) =>
      joinParts([
        setCount > 0 && t('common.setCount', { count: setCount }),
        volume > 0 && formatRounded(volume, unit),
        cardio.durationSec > 0 &&
          t('common.cardioDuration', { duration: formatSeconds(cardio.durationSec) }),
      ]),
    describeDayCount(dayCount) {
      if (dayCount === null) return t('common.never');
      return dayCount === 0 ? t('common.today') : t('common.dayCount', { count: dayCount });
    },
  };
}
