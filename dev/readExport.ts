import { createImportChange } from '@/data/import/createImportChange';
import { decodeUtf8 } from '@/data/import/decodeUtf8';
import { ImportError } from '@/data/import/ImportError';
import { assertImportSize } from '@/data/import/importSize';
import { planImport } from '@/data/import/planImport';
import { readExport } from '@/data/import/readExport';
import {
  DATE_ORDERS,
  type DateOrder,
  type ImportPlan,
  type ReportGroup,
} from '@/data/import/types';
import { applyChange, createEmptyDiary, type Diary } from '@/domain/diary/diary';
import { listRows } from '@/domain/diary/queries';
import { WEIGHT_UNITS, type WeightUnit } from '@/domain/model';
import { roundToTenth } from '@/domain/rounding';
import { sumVolume } from '@/domain/totals';
import { getDefaultDistanceUnit } from '@/domain/units';
import { createI18n } from '@/i18n/createI18n';
import { importReport } from '@/i18n/en/importReport';
import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

type Options = { path: string; unit: WeightUnit; dateOrder: DateOrder | undefined };

const USAGE =
  'Usage: npm run -s read-export -- FILE [--unit kg|lb] [--date-order dayFirst|monthFirst]';
const MAX_PRINTED_LINE_COUNT = 10;

function parseOptions(): Options {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { unit: { type: 'string', default: 'kg' }, 'date-order': { type: 'string' } },
  });
  const [path] = positionals;
  const unit = WEIGHT_UNITS.find(candidate => candidate === values.unit);
  const dateOrder = DATE_ORDERS.find(candidate => candidate === values['date-order']);
  if (!path || positionals.length > 1 || !unit || dateOrder !== values['date-order']) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  return { path: resolve(process.env.INIT_CWD ?? '', path), unit, dateOrder };
}

function countRows(groups: readonly ReportGroup<string>[]): number {
  return groups.reduce((count, group) => count + group.rowCount, 0);
}

function printReasons<Reason extends string>(
  label: string,
  groups: readonly ReportGroup<Reason>[],
  messages: Record<Reason, string>,
): void {
  for (const { reason, rowCount, lineNumbers } of groups) {
    const lines = lineNumbers.slice(0, MAX_PRINTED_LINE_COUNT).join(', ');
    const ellipsis = lineNumbers.length > MAX_PRINTED_LINE_COUNT ? ', …' : '';
    console.error(`${label} ${rowCount}: ${messages[reason]} (lines ${lines}${ellipsis})`);
  }
}

function printSummary(diary: Diary, plan: ImportPlan): void {
  const sets = listRows(diary, 'sets');
  const summary = {
    days: diary.workoutDates.length,
    sets: sets.length,
    reps: sets.reduce((count, set) => count + set.reps, 0),
    volumeKg: roundToTenth(sumVolume(sets, 'kg')),
    cardioLogs: diary.rows.cardioLogs.size,
    exercises: listRows(diary, 'exercises')
      .map(exercise => exercise.name)
      .sort(),
    skipped: countRows(plan.skipped.filter(group => group.reason !== 'notASet')),
    adjusted: countRows(plan.adjusted),
  };
  console.log(JSON.stringify(summary));
}

async function importFile(): Promise<void> {
  const { path, unit, dateOrder } = parseOptions();
  assertImportSize(statSync(path).size);
  const parsedExport = await readExport(decodeUtf8(readFileSync(path)));
  if (parsedExport.ambiguousDate && !dateOrder) {
    const { text } = parsedExport.ambiguousDate;
    throw new Error(`The date ${text} is ambiguous. Pass --date-order dayFirst or monthFirst.`);
  }
  const context = { diary: createEmptyDiary(), drafts: [], now: Date.now(), createId: randomUUID };
  const plan = await planImport(context, parsedExport, {
    weightUnit: unit,
    distanceUnit: getDefaultDistanceUnit(unit),
    dateOrder: dateOrder ?? 'dayFirst',
    language: 'en',
  });
  printSummary(applyChange(context.diary, await createImportChange(context, plan, {})), plan);
  printReasons('Skipped', plan.skipped, importReport.skipped);
  printReasons('Adjusted', plan.adjusted, importReport.adjusted);
}

function formatError(error: Error): string {
  if (!(error instanceof ImportError)) return error.message;
  return createI18n('en', 'en').t(`importReport.errors.${error.code}`, error.params);
}

importFile().catch((error: Error) => {
  console.error(formatError(error));
  process.exitCode = 1;
});
