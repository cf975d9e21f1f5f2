import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime } from './appLifecycle';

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

export async function openDrawerItem(name: string) {
  await pressButton('Open menu');
  // The drawer unhides its items through animated props, which the test renderer does not apply.
  const menu = within(screen.root.findByProps({ role: 'navigation' }));
  await pressElement(menu.getByText(name, { includeHiddenElements: true }));
}

export async function saveName(name: string) {
  fillField('Name', name);
  await pressButton('Save');
}

export async function openLogger(exerciseName: string) {
  await pressButton('Add exercise');
  fillField('Search', exerciseName);
  await pressButton(exerciseName);
}

export async function logSet(weightText: string, repsText: string) {
  fillField('Weight', weightText);
  fillField('Reps', repsText);
  await pressButton('Add set');
}

/** The visible texts that match `pattern`, in screen order. */
export function listTexts(pattern: RegExp) {
  return screen
    .queryAllByText(pattern)
    .map(element => [element.props.children].flat().join('').replaceAll('\u00a0', ' '));
}
