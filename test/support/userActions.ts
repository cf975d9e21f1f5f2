import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, launchApp } from './appLifecycle';
import { createGymDiary } from './diaries';
import { describeElement, getLogRows } from './screenQueries';

type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export async function pressElement(element: ReturnType<typeof getButton>) {
  fireEvent.press(element);
  await advanceTime(0);
}

/** Presses each button in turn. */
export async function pressButton(...names: Name[]) {
  for (const name of names) await pressElement(getButton(name));
}

export function selectOption(name: Name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function toggleSwitch(name: Name) {
  return pressElement(screen.getByRole('switch', { name }));
}

export function fillField(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Lets a task that first waits for a frame, such as an export, run to its end. */
export function waitForTask() {
  return advanceTime(200);
}

export async function openDrawerItem(name: string, menuLabel = 'Open menu') {
  await pressButton(menuLabel);
  // The drawer unhides its items through animated props, which the test renderer does not apply.
  const menu = within(screen.root.findByProps({ role: 'navigation' }));
  await pressElement(menu.getByText(name, { includeHiddenElements: true }));
}

export async function saveField(label: string, text: string) {
  fillField(label, text);
  await pressButton('Save');
}

export function saveName(name: string) {
  return saveField('Name', name);
}

export async function openLogger(exerciseName: string) {
  await pressButton('Add exercise');
  fillField('Search', exerciseName);
  await pressButton(exerciseName);
}

export async function launchLogger(exerciseName: string, builder = createGymDiary()) {
  const services = await launchApp(builder);
  await openLogger(exerciseName);
  return services;
}

export async function launchDrawerItem(name: string, builder = createGymDiary()) {
  const services = await launchApp(builder);
  await openDrawerItem(name);
  return services;
}

export function pressLogRow(index: number) {
  return pressElement(getLogRows()[index]);
}

export function switchExercise(name: string) {
  return pressElement(screen.getByRole('tab', { name }));
}

export async function logSet(weightText: string, repsText: string) {
  fillField('Weight', weightText);
  fillField('Reps', repsText);
  await pressButton('Add set');
}

/** The visible texts that match `pattern`, in screen order. */
export function listTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map(describeElement);
}
