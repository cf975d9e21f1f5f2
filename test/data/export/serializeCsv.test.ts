import { serializeCsv } from '@/data/export/serializeCsv';
import { editExercise } from '@/domain/edits/exercises';

import { createSet } from '../../support/DiaryBuilder';
import { createBuilder, importText, listLogs } from '../import/importHelpers';

function buildDiaryWithSet(name, bodyPartName = 'Legs') {
  return createBuilder()
    .addExercise(bodyPartName, name)
    .logSets('2024-03-14', name, [createSet(82.5, 5)]);
}

function createNamesakeCsv() {
  const [, chestLine] = serializeCsv(buildDiaryWithSet('Press', 'Chest').diary).split('\r\n');
  return serializeCsv(buildDiaryWithSet('Press', 'Legs').diary) + chestLine;
}

test('writes a BOM, a header and one CRLF line per log', () => {
  const builder = buildDiaryWithSet('Squat')
    .addExercise('Cardio', 'Run', { type: 'cardio' })
    .logCardio('2024-03-13', 'Run', { distance: 2, distanceUnit: 'km', calories: 120 });
  expect(serializeCsv(builder.diary).split('\r\n')).toEqual([
    '\uFEFFDate,Body Part,Exercise,Set,Weight,Weight Unit,Reps,Assisted,Warm-up,RPE,Duration (s),Distance,Distance Unit,Calories,Workout Note,Exercise Note,Exercise ID',
    `2024-03-13,Cardio,Run,1,,,,,,,600,2,km,120,,,${builder.getExercise('Run').id}`,
    `2024-03-14,Legs,Squat,1,82.5,kg,5,no,no,,,,,,,,${builder.getExercise('Squat').id}`,
    '',
  ]);
});

describe.each(['=1+1', '+A1', '-A1', '@SUM(A1)', "'Tis", "'=1+1", '5/3/1'])('the name %s', name => {
  const text = serializeCsv(buildDiaryWithSet(name).diary);

  test('is guarded', () => {
    expect(text).toContain(`,'${name},`);
  });

  test('comes back without its guard', async () => {
    expect(listLogs((await importText(text)).diary)).toEqual([`${name}: 82.5 kg x 5`]);
  });
});

test('an export adds nothing to its own diary after a rename', async () => {
  const builder = buildDiaryWithSet('Squat');
  const text = serializeCsv(builder.diary);
  builder.applyEdit(context =>
    editExercise(context, builder.getExercise('Squat').id, { name: 'Low Bar' }),
  );
  expect((await importText(text, { builder })).change).toEqual([]);
});

test('a namesake in another body part is a new exercise', async () => {
  const { plan } = await importText(createNamesakeCsv(), { builder: buildDiaryWithSet('Press') });
  expect(plan.newExercises).toMatchObject([{ name: 'Press', bodyPartName: 'Chest' }]);
});

test('namesakes moved into one body part stay distinct', async () => {
  const getOverrides = plan =>
    Object.fromEntries(plan.newExercises.map(({ key }) => [key, 'Push']));
  const { diary } = await importText(createNamesakeCsv(), { getOverrides });
  expect(listLogs(diary)).toEqual(['Press: 82.5 kg x 5', 'Press (2): 82.5 kg x 5']);
});
