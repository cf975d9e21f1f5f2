import type { AppDriver } from './AppDriver';

/** Taps `buttonNames` in turn, and then inspects the screen that they lead to. */
type VisitScreen = (screenName: string, ...buttonNames: (string | RegExp)[]) => Promise<void>;

const AMBIGUOUS_CSV =
  'Date,Exercise,Weight,Reps\n03/04/2020,Goblet Squat,20.1,8\n03/04/2020,Plank,,\n';

/** Visits the screens and states of an empty diary. */
export async function visitEmptyScreens(app: AppDriver, visitScreen: VisitScreen) {
  await visitScreen('welcome');
  for (const item of ['History', 'Graphs', 'RM Calculator', 'Body Parts']) {
    await app.openDrawerItem(item);
    await visitScreen(`empty ${item}`);
  }
  await visitScreen('name dialog with an error', 'Add body part', 'Save');
  await app.saveName('Chest');
  await visitScreen('empty exercise list', /^Chest/);
  await visitScreen('exercise dialog', 'Add exercise');
  await app.saveName('Dip');
  await visitScreen('empty exercise history', 'Dip');
  await app.tapButton('Log the first one');
  await app.logSet('80.3', '0');
  await visitScreen('set logger with errors');
}

/** Visits the screens of a workout, starting on Today of a sample diary. */
export async function visitWorkoutScreens(app: AppDriver, visitScreen: VisitScreen) {
  await visitScreen('repeat', 'Repeat…');
  await visitScreen('routine', 'Edit Push');
  await visitScreen('set logger', 'Back', /^Push/, /^Bench Press/, 'Add set', 'Add set');
  await visitScreen('set logger while editing', /^1 .* kg/);
  await visitScreen('rest timer', 'Cancel', 'Rest Timer');
  await visitScreen('exercise history', 'Back', 'Exercise History');
  await visitScreen('exercise picker', 'Back', 'Back', /^Cardio/);
  await visitScreen('cardio logger', /^Running/, /^Use /);
  await visitScreen('today', 'Save');
  await visitScreen('entry menu', 'More: Dip');
  await visitScreen('body weight dialog', 'Cancel', 'Add body weight');
  await visitScreen('note dialog', 'Cancel', 'Add a note');
  await visitScreen('share preview', 'Cancel', 'Share');
  await visitScreen('drawer', 'Back', 'Open menu');
}

/** Visits the other screens, starting on Today of a sample diary. */
export async function visitReviewScreens(app: AppDriver, visitScreen: VisitScreen) {
  await app.openDrawerItem('Body Parts');
  await visitScreen('body parts');
  await visitScreen('exercise list', /^Legs/);
  await app.tapButton('Back');
  await app.openDrawerItem('History');
  await visitScreen('history');
  await visitScreen('past workout', 'Edit');
  await app.tapButton('Add exercise');
  await app.fillField('Search', 'press');
  await visitScreen('search results');
  await app.tapButton('Back', 'Back');
  await visitScreen('move workout', /^More/, 'Move to another day');
  await visitScreen('month chooser', 'Cancel', 'January 2027');
  await app.openDrawerItem('Graphs');
  await visitScreen('exercise graph');
  await visitScreen('graph selector', /sessions$/);
  await visitScreen('weekly sets', /^Weekly sets/);
  await visitScreen('body weight graph', /^Weekly sets/, /^Body weight/);
  await app.openDrawerItem('RM Calculator');
  await app.fillField('Weight', '999.75');
  await visitScreen('calculator');
  await app.openDrawerItem('Settings');
  await visitScreen('settings');
  await visitScreen('plates', /^Bar and plates/);
  await visitScreen('timer presets', 'Back', /^Presets/);
  await visitScreen('delete-all dialog', 'Back', 'Delete all data');
  await visitScreen('automatic backups', 'Cancel', 'Automatic backups');
  await visitScreen('import', 'Back', 'Import or restore');
  await app.pickFile('log.csv', AMBIGUOUS_CSV);
  await app.getButton('Import').waitFor();
  await visitScreen('import preview');
  for (const answer of ['kg', '3 Apr 2020']) {
    await app.getOption(answer).tap();
    await app.page.getByRole('radio', { name: answer, checked: true }).waitFor();
  }
  await app.tapButton('Import');
  await app.getButton('Done').waitFor();
  await visitScreen('import result');
  await app.tapButton('Back', 'Automatic backups', /Before an import/);
  await app.getButton('Restore').waitFor();
  await visitScreen('restore dialog');
}
