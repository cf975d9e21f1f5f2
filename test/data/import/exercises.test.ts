import { CATALOG } from '@/domain/catalog';
import { getExerciseBodyPart, listActiveBodyParts } from '@/domain/diary/queries';

import {
  createBuilder,
  createSheet,
  getLinesByReason,
  importText,
  listLogs,
  readFixture,
} from './importHelpers';

function importNames(names, options) {
  return importText(createSheet(...names.map(name => `2024-03-14,"${name}",20,5`)), options);
}

function listBodyPartNames(diary) {
  return listActiveBodyParts(diary).map(bodyPart => bodyPart.name);
}

describe('names', () => {
  test('spellings that differ in case or spaces are one exercise', async () => {
    const { plan } = await importNames(['FACE PULL', ' Face Pull ', 'Face Pull']);
    expect(plan.newExercises).toMatchObject([{ name: 'Face Pull' }]);
  });

  test('spellings that differ in typographic punctuation are one exercise', async () => {
    const { plan } = await importNames(["Farmer's Walk - Heavy", 'Farmer’s Walk – Heavy']);
    expect(plan.newExercises).toHaveLength(1);
  });

  test('long names are shortened and stay distinct', async () => {
    const names = ['Left', 'Right'].map(
      side => `Half Kneeling Single Arm Landmine ${side} Press With Pause`,
    );
    const { diary, plan } = await importNames(names);
    expect(listLogs(diary)).toEqual([
      'Half Kneeling Single Arm L…ss With Pause: 20 kg x 5',
      'Half Kneeling Single Ar…s With Pause (2): 20 kg x 5',
    ]);
    expect(getLinesByReason(plan.adjusted)).toEqual({ nameChanged: [2, 3] });
  });

  test('a name with sets and timed rows keeps both', async () => {
    const { diary } = await importText(
      'Date,Exercise,Reps,Seconds\n2024-03-14,Plank,,60\n2024-03-14,Plank,3,',
    );
    expect(listLogs(diary)).toEqual(['Plank (timed): 60 s', 'Plank: 0 kg x 3']);
  });

  test('an unassisted exercise is not assisted', async () => {
    const { diary } = await importNames(['Unassisted Dip']);
    expect(listLogs(diary)).toEqual(['Unassisted Dip: 20 kg x 5']);
  });
});

describe('body parts', () => {
  test.each([
    ['Bench Press (Barbell)', 'Chest'],
    ['Lying Leg Curl (Machine)', 'Legs'],
    ['Chest Supported Row', 'Back'],
    ['Reverse Fly (Cable)', 'Shoulders'],
    ['Triceps Dip', 'Arms'],
    ['Walking Lunge', 'Legs'],
    ['Bicycle Crunch', 'Core'],
    ['Schrägbankdrücken (Kurzhantel)', 'Chest'],
    ['Agachamento (Barra)', 'Legs'],
    ['Thingamajig', 'Other'],
  ])('%s goes to %s', async (name, bodyPartName) => {
    expect((await importNames([name])).plan.newExercises).toMatchObject([{ bodyPartName }]);
  });

  test.each(Object.values(CATALOG))('the catalog exercises of $en go there', async bodyPart => {
    const { diary } = await importNames(bodyPart.exercises.flatMap(({ en, de }) => [en, de]));
    expect(listBodyPartNames(diary)).toEqual([bodyPart.en]);
  });

  test('new body parts are named in the chosen language', async () => {
    const { diary } = await importNames(['Squat', 'Thingamajig'], { language: 'de' });
    expect(listBodyPartNames(diary)).toEqual(['Beine', 'Sonstiges']);
  });

  test.each([
    ['Brust', 'Bench Press'],
    ['abs', 'Crunch'],
    ['Biceps', 'Hammer Curl'],
  ])('an existing "%s" receives %s', async (bodyPartName, name) => {
    const { diary } = await importNames([name], {
      builder: createBuilder().addBodyPart(bodyPartName),
    });
    expect(listBodyPartNames(diary)).toEqual([bodyPartName]);
  });

  test.each([
    ['fitnotes-unit-column', ['Biceps']],
    ['fitnotes-ios', ['Core', 'Chest']],
  ])('%s states its body parts', async (name, expectedNames) => {
    expect(listBodyPartNames((await importText(readFixture(name))).diary)).toEqual(expectedNames);
  });

  test('the name selects among the listed muscles', async () => {
    const { diary } = await importText(
      'Date,Exercise,Reps,Categories\n2024-03-14,Chin up,8,"Biceps,Lat"',
    );
    expect(listBodyPartNames(diary)).toEqual(['Back']);
  });

  test('an override replaces the proposed body part', async () => {
    const getOverrides = plan => ({ [plan.newExercises[0].key]: 'Main lifts' });
    const { builder, diary } = await importNames(['Squat'], { getOverrides });
    expect(listBodyPartNames(diary)).toEqual(['Main lifts']);
    expect(getExerciseBodyPart(diary, builder.getExercise('Squat').id).name).toBe('Main lifts');
  });
});
