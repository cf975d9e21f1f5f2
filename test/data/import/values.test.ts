import { createSheet, importText, listLogs } from './importHelpers';

function importRow(cells, choices) {
  return importText(`Date,Exercise,Weight,Reps,RPE,Time,Distance\n2024-03-14,A,${cells}`, choices);
}

test.each([
  ['18.1437 kg,5', '40 lb x 5', []],
  ['44.0925 lb,5', '20 kg x 5', []],
  [',12', '0 kg x 12', []],
  ['"1.000,0",1', '1000 kg x 1', []],
  ['8.25e1,5', '82.5 kg x 5', []],
  ['20.1,5', '20 kg x 5', ['weightRounded']],
  ['1200 lb,5', '544.25 kg x 5', ['weightConverted']],
  ['-20,5', '20 kg x 5 assisted', ['negativeWeight']],
  ['20,5,8.3', '20 kg x 5 @8.5', ['rpeRounded']],
  ['20,5,hard', '20 kg x 5', ['rpeDropped']],
  ['20,5,,0:30', '20 kg x 5', ['cardioValuesDropped']],
  ['20,,,0:30', '30 s', ['weightDropped']],
  [',,,1h 5m,800 m', '3900 s 0.8 km', []],
  [',,,30 min,far', '1800 s', ['distanceDropped']],
])('reads %s as %s', async (cells, expectedLog, expectedReasons) => {
  const { diary, plan } = await importRow(cells);
  expect(listLogs(diary)).toEqual([`A: ${expectedLog}`]);
  expect(plan.adjusted.map(group => group.reason)).toEqual(expectedReasons);
});

test.each([
  ['1001 kg,5', 'invalidWeight'],
  ['heavy,5', 'invalidWeight'],
  ['20 km,5', 'invalidWeight'],
  ['"1,000",5', 'invalidWeight'],
  ['20,101', 'invalidReps'],
  ['20,5.5', 'invalidReps'],
  ['20,0', 'notPerformed'],
  [',,,,5', 'distanceWithoutDuration'],
  [',,,30', 'invalidDuration'],
  [',,,25:00:00', 'invalidDuration'],
])('skips %s as %s', async (cells, reason) => {
  const { plan } = await importRow(cells);
  expect(plan.skipped).toEqual([{ reason, rowCount: 1, lineNumbers: [2] }]);
});

test.each([
  ['135,5', '135 lb x 5'],
  [',,,20:00,2', '1200 s 2 mi'],
])('%s takes the chosen unit', async (cells, expectedLog) => {
  const { diary } = await importRow(cells, { weightUnit: 'lb', distanceUnit: 'mi' });
  expect(listLogs(diary)).toEqual([`A: ${expectedLog}`]);
});

test.each([
  ['82.5', 'A: 1000 kg x 1'],
  ['"82,5"', 'A: 1 kg x 1'],
])('%s in the same column settles the meaning of 1,000', async (weight, expectedLog) => {
  const { diary } = await importText(
    createSheet('2024-03-14,A,"1,000",1', `2024-03-14,A,${weight},1`),
  );
  expect(listLogs(diary)[0]).toBe(expectedLog);
});

test('reports the sets of a file without a weight column', async () => {
  const { plan } = await importText('Date,Exercise,Reps\n2024-03-14,Push-up,20');
  expect(plan.adjusted).toMatchObject([{ reason: 'weightColumnMissing' }]);
});
