import { readdirSync, readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { createImportChange } from '@/data/import/createImportChange';
import { planImport } from '@/data/import/planImport';
import { readExport } from '@/data/import/readExport';
import { getRow, listDateSessions } from '@/domain/diary/queries';

import { DiaryBuilder } from '../../support/DiaryBuilder';

export const DEFAULT_CHOICES = {
  weightUnit: 'kg',
  distanceUnit: 'km',
  dateOrder: 'dayFirst',
  language: 'en',
};
export const SHEET_HEADER = 'Date,Exercise,Weight (kg),Reps';

const FIXTURE_DIRECTORY = resolve(__dirname, '../../fixtures/exports');

export function listFixtureNames() {
  return readdirSync(FIXTURE_DIRECTORY).map(fileName => basename(fileName, '.csv'));
}

export function readFixture(name) {
  return readFileSync(resolve(FIXTURE_DIRECTORY, `${name}.csv`), 'utf8');
}

export function createSheet(...lines) {
  return [SHEET_HEADER, ...lines, ''].join('\n');
}

export function createBuilder() {
  const builder = new DiaryBuilder();
  builder.now = new Date(2025, 5, 15, 12).getTime();
  return builder;
}

/** Runs the whole import, and applies it to the diary of `builder`. */
export async function importText(
  text,
  { builder = createBuilder(), getOverrides = () => ({}), ...choices } = {},
) {
  const context = builder.createContext();
  const parsedExport = await readExport(text);
  const plan = await planImport(context, parsedExport, { ...DEFAULT_CHOICES, ...choices });
  const change = await createImportChange(context, plan, getOverrides(plan));
  builder.applyEdit(() => ({ change }));
  return { builder, diary: builder.diary, parsedExport, plan, change };
}

function formatSet({ weight, unit, reps, assisted, warmUp, rpe }) {
  return [
    `${weight} ${unit} x ${reps}`,
    assisted && 'assisted',
    warmUp && 'warm-up',
    rpe && `@${rpe}`,
  ];
}

function formatCardioLog({ durationSec, distance, distanceUnit }) {
  return [`${durationSec} s`, distance, distanceUnit];
}

/** One line per log, in diary order, such as "Squat: 100 kg x 5". */
export function listLogs(diary) {
  return diary.workoutDates
    .flatMap(date => listDateSessions(diary, date))
    .flatMap(({ exerciseId, sets, cardioLogs }) =>
      [...sets.map(formatSet), ...cardioLogs.map(formatCardioLog)].map(
        parts =>
          `${getRow(diary, 'exercises', exerciseId).name}: ${parts.filter(Boolean).join(' ')}`,
      ),
    );
}

export function getLinesByReason(groups) {
  return Object.fromEntries(groups.map(group => [group.reason, group.lineNumbers]));
}
