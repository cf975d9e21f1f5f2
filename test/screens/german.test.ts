import { screen } from '@testing-library/react-native';

import { de } from '@/i18n/de';

import { createServices, renderApp, restartApp } from '../support/appLifecycle';
import { createGymDiary, createSquatDiary } from '../support/diaries';
import { getHeading, listLabels } from '../support/screenQueries';
import {
  fillField,
  getButton,
  launchDrawerItem,
  listTexts,
  openDrawerItem,
  pressButton,
} from '../support/userActions';

function launchWithLanguages(languageTags, builder) {
  const services = createServices(builder);
  services.system.getLocale = () => ({ languageTags, firstWeekday: 1 });
  return renderApp(services);
}

async function logGermanSet(weightText) {
  await launchWithLanguages(['de-DE'], createGymDiary());
  await pressButton('Legs, Nie', 'Squat');
  fillField('Gewicht', weightText);
  await pressButton('Satz hinzufügen');
}

test.each([
  [['de-DE'], 'Heute'],
  [['fr-CH', 'de-CH'], 'Heute'],
  [['ja-JP'], 'Today'],
])('a phone set to %j opens on "%s"', async (languageTags, expectedTitle) => {
  await launchWithLanguages(languageTags);

  expect(getHeading(expectedTitle)).toBeOnTheScreen();
});

test('the language setting applies at once and survives a restart', async () => {
  const services = await launchDrawerItem('Settings');
  await pressButton('Language', 'Deutsch');
  expect(getHeading('Einstellungen')).toBeOnTheScreen();

  await restartApp(services);
  expect(screen.getByText('Donnerstag, 7. Januar')).toBeOnTheScreen();
});

test('the common exercises have German names', async () => {
  await launchWithLanguages(['de-DE']);
  await pressButton(de.bodyParts.startWithCommon, 'Brust, Nie');

  expect(getButton('Bankdrücken')).toBeOnTheScreen();
});

test.each(['142,5', '142.5'])('%s is shown with German separators', async weightText => {
  await logGermanSet(weightText);
  expect(listTexts(/ kg/)).toEqual(['142,5 kg × 8', '1RM 180,5 kg']);

  await pressButton('Zurück');
  expect(listLabels(/^Volumen/)).toEqual(['Volumen, 1.140 kg']);
});

test('a refusal is in German', async () => {
  await logGermanSet('82,3');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Gib eine Zahl von 0 bis 1000 in Schritten von 0,25 ein. Am nächsten liegt 82,25.',
  );
});

test('the rest alert is in German', async () => {
  const { alerts } = await launchWithLanguages(['de-DE'], createSquatDiary());
  await pressButton('Letztes Training kopieren', 'Squat', 'Satz hinzufügen');

  expect(alerts.pendingAlert.content).toMatchObject({
    title: de.timer.done,
    body: de.timer.alertBody,
  });
});

test.each(['Heute', 'Körperpartien', 'Verlauf', 'Diagramme', 'RM-Rechner', 'Einstellungen'])(
  '%s shows no translation key or placeholder',
  async screenName => {
    await launchWithLanguages(['de-DE'], createSquatDiary());
    await openDrawerItem(screenName, 'Menü öffnen');

    expect(getHeading(screenName)).toBeOnTheScreen();
    expect(listTexts(/\{\{|^[a-z]\w+\.[a-z]|undefined|NaN/)).toEqual([]);
  },
);
