import { fireEvent, screen } from '@testing-library/react-native';

import { setBodyWeight } from '@/domain/edits/bodyWeights';
import { deleteExercises } from '@/domain/edits/exercises';

import { advanceTime } from '../support/appLifecycle';
import { createGymDiary, createSquatDiary, TODAY, YESTERDAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';
import { dragHorizontally, tapAt } from '../support/gestures';
import { describeElement, getHeading, listLabels } from '../support/screenQueries';
import {
  fillField,
  launchDrawerItem,
  launchLogger,
  logSet,
  openDrawerItem,
  pressButton,
  saveField,
  selectOption,
} from '../support/userActions';

const CHART_WIDTH = 300;

function getChart() {
  return screen.getByTestId('chart', { includeHiddenElements: true });
}

async function layOutChart() {
  fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  await advanceTime(0);
}

async function launchGraphs(builder) {
  const services = await launchDrawerItem('Graphs', builder);
  await layOutChart();
  return services;
}

/** The selected point's date and value, as in "6 Jan: 100 kg". */
function describeSelectedPoint() {
  const readout = describeElement(screen.getByTestId('point-readout'));
  const [value] = readout.split(' | ');
  const [date] = readout.match(/\d+ [A-Z][a-z]{2}/);
  return `${date}: ${value}`;
}

/** Steps through the chart's points from left to right. */
async function listPoints() {
  const canPress = name => screen.queryByRole('button', { name, disabled: false });
  while (canPress('Previous point')) await pressButton('Previous point');
  const points = [describeSelectedPoint()];
  while (canPress('Next point')) {
    await pressButton('Next point');
    points.push(describeSelectedPoint());
  }
  return points;
}

/** One single-rep squat per date, so that its 1RM equals its weight. */
function createSinglesDiary(weightByDate) {
  const builder = createGymDiary();
  for (const [date, weight] of Object.entries(weightByDate)) {
    builder.logSets(date, 'Squat', [createSet(weight, 1)]);
  }
  return builder;
}

describe('points', () => {
  const UNEVEN_DATES = { '2026-12-08': 100, '2027-01-04': 105, '2027-01-07': 110 };

  test('they run in date order, whatever the order of entry', async () => {
    await launchGraphs(
      createSinglesDiary({ '2026-08-05': 90, '2026-07-01': 95, '2026-09-09': 85 }),
    );

    expect(await listPoints()).toEqual(['1 Jul: 95 kg', '5 Aug: 90 kg', '9 Sep: 85 kg']);
  });

  test('a tap selects the nearest point by date, not by index', async () => {
    await launchGraphs(createSinglesDiary(UNEVEN_DATES));
    await tapAt(getChart(), CHART_WIDTH * 0.4);

    expect(describeSelectedPoint()).toBe('8 Dec: 100 kg');
  });

  test('a drag selects the nearest point', async () => {
    await launchGraphs(createSinglesDiary(UNEVEN_DATES));
    await dragHorizontally(getChart(), 0, CHART_WIDTH * 0.8);

    expect(describeSelectedPoint()).toBe('4 Jan: 105 kg');
  });

  test.each([
    ['1M', 1],
    ['3M', 2],
    ['1Y', 3],
    ['All', 4],
  ])('range %s holds %i of them', async (range, expectedCount) => {
    await launchGraphs(
      createSinglesDiary({
        '2026-01-06': 70,
        '2026-10-06': 80,
        '2026-12-06': 90,
        '2026-12-08': 95,
      }),
    );
    await selectOption(range);

    expect(await listPoints()).toHaveLength(expectedCount);
  });

  test.each([
    ['one point', { [TODAY]: 100 }],
    ['equal values', { [YESTERDAY]: 100, [TODAY]: 100 }],
  ])('a chart of %s has finite coordinates', async (_description, weightByDate) => {
    await launchGraphs(createSinglesDiary(weightByDate));
    const dots = getChart().findAllByType('RNSVGCircle');
    const coordinates = dots.flatMap(({ props }) => [Number(props.cx), Number(props.cy)]);

    expect(dots).toHaveLength(Object.keys(weightByDate).length);
    expect(coordinates.filter(value => !Number.isFinite(value))).toEqual([]);
  });

  test('an empty range says what to do', async () => {
    await launchGraphs(createSinglesDiary({ '2026-06-01': 100 }));
    await selectOption('1M');

    expect(screen.getByText('Nothing in this range. Choose a longer one.')).toBeOnTheScreen();
  });

  test('an empty diary leads to Today', async () => {
    await launchDrawerItem('Graphs');
    await pressButton('Log a workout');

    expect(getHeading('Today')).toBeOnTheScreen();
  });
});

describe('metrics', () => {
  test.each([
    ['Top weight', '7 Jan: 220.5 lb'],
    ['Best 1RM', '7 Jan: 257.2 lb'],
    ['Volume', '7 Jan: 1,102.3 lb'],
  ])('%s of 100 kg × 5 is converted to the default lb', async (metric, expectedPoint) => {
    const builder = createGymDiary().logSets(TODAY, 'Squat', [createSet(100, 5)]);
    await launchGraphs(builder.setSettings({ defaultUnit: 'lb' }));
    await selectOption(metric);

    expect(describeSelectedPoint()).toBe(expectedPoint);
  });

  test.each([
    ['Best 1RM', ['6 Jan: 66.7 kg']],
    ['Top weight', ['6 Jan: 50 kg']],
    ['Reps', ['6 Jan: 10 reps']],
    ['Volume', ['6 Jan: 1,100 kg', '7 Jan: 600 kg']],
  ])('with assisted sets, %s has the points %j', async (metric, expectedPoints) => {
    const assistedSet = createSet(60, 10, { assisted: true });
    await launchGraphs(
      createGymDiary()
        .logSets(YESTERDAY, 'Dip', [assistedSet, createSet(50, 10)])
        .logSets(TODAY, 'Dip', [assistedSet]),
    );
    await selectOption(metric);

    expect(await listPoints()).toEqual(expectedPoints);
  });

  test.each([
    ['Duration', ['6 Jan: 10:00', '7 Jan: 30:00']],
    ['Distance', ['6 Jan: 3.2 km']],
  ])('for cardio, %s has the points %j', async (metric, expectedPoints) => {
    await launchGraphs(
      createGymDiary()
        .logCardio(YESTERDAY, 'Running', { distance: 2, distanceUnit: 'mi' })
        .logCardio(TODAY, 'Running', { durationSec: 1800 }),
    );
    await selectOption(metric);

    expect(await listPoints()).toEqual(expectedPoints);
  });

  test('a single bodyweight set is a workout, and its graph opens on reps', async () => {
    await launchLogger('Pull-up', createGymDiary().addExercise('Lats', 'Pull-up'));
    await logSet('0', '12');
    await pressButton('Back');
    expect(listLabels(/^Lats, /)).toEqual(['Lats, Today']);

    await openDrawerItem('History');
    expect(listLabels(/training day/)).toEqual(['Thursday 7 January, training day']);

    await openDrawerItem('Graphs');
    expect(describeSelectedPoint()).toBe('7 Jan: 12 reps');
  });
});

describe('selector', () => {
  test('it opens on the exercise last trained, and finds a deleted one', async () => {
    const builder = createSquatDiary().logSets('2027-01-04', 'Dip', [createSet(20, 1)]);
    builder.applyEdit(context => deleteExercises(context, [builder.getExercise('Dip')]));
    await launchGraphs(builder);
    await pressButton('Squat');
    fillField('Search', 'dip');
    await pressButton('Dip');

    expect(describeSelectedPoint()).toBe('4 Jan: 20 kg');
  });

  test('weekly sets compare this week with earlier ones, without warm-ups', async () => {
    await launchGraphs(
      createSquatDiary()
        .logSets(YESTERDAY, 'Squat', [createSet(60, 5, { warmUp: true })])
        .logSets('2027-01-03', 'Squat', [createSet(90, 5), createSet(90, 5)])
        .logSets('2026-12-21', 'Squat', [createSet(90, 5)]),
    );
    await pressButton('Squat', 'Weekly sets');

    expect(screen.getByText('3 this week · average 1.5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sets per week, oldest first: 1, 2, 3')).toBeOnTheScreen();
  });
});

describe('body weight', () => {
  async function launchBodyWeightGraph() {
    const builder = createSquatDiary();
    const weightByDate = { '2026-12-31': 90, '2027-01-01': 82, [TODAY]: 81 };
    for (const [date, weight] of Object.entries(weightByDate)) {
      builder.applyEdit(context => setBodyWeight(context, { date, weight, unit: 'kg' }));
    }
    await launchGraphs(builder);
    await pressButton('Squat', 'Body weight');
    await layOutChart();
  }

  test('the average covers seven days', async () => {
    await launchBodyWeightGraph();

    expect(screen.getByTestId('point-readout')).toHaveTextContent(/7-day average 81\.5 kg/);
  });

  test('a past figure can be edited', async () => {
    await launchBodyWeightGraph();
    await pressButton('Previous point', 'Edit');
    await saveField('Body weight (kg)', '83');

    expect(await listPoints()).toEqual(['31 Dec: 90 kg', '1 Jan: 83 kg', '7 Jan: 81 kg']);
  });
});
