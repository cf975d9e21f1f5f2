import { screen, within } from '@testing-library/react-native';

type Element = typeof screen.root;

function normalizeSpaces(text: string) {
  return text.replaceAll(/\s/g, ' ');
}

function getTextContent(node: Element | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

function listElementTexts(node: Element | string): string[] {
  if (typeof node === 'string' || node.type === 'Text') {
    return [normalizeSpaces(getTextContent(node))].filter(text => text !== '');
  }
  return node.children.flatMap(listElementTexts);
}

/** The texts inside `element`, as in "Squat | 100 × 5 kg | Planned". */
export function describeElement(element: Element) {
  return listElementTexts(element).join(' | ');
}

export function describeButton(name: string | RegExp) {
  return describeElement(screen.getByRole('button', { name }));
}

/** The set or cardio rows of the open logger. */
export function getLogRows() {
  return screen.queryAllByHintText('Edit or delete');
}

/** The texts of each logger row, without its ordinal. */
export function describeLogRows() {
  return getLogRows().map(row => listElementTexts(row).slice(1).join(' | '));
}

/** The text of the rest bar, or null if there is no bar. */
export function describeRestBar() {
  const restBar = screen.queryByHintText('Rest Timer');
  return restBar && describeElement(restBar);
}

/** The accessible names that match `pattern`, in screen order. */
export function listLabels(pattern: RegExp) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => normalizeSpaces(props['aria-label'] ?? props.accessibilityLabel));
}

export function getFieldText(label: string) {
  return screen.getByLabelText(label).props.value;
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

function getParentView(element: Element): Element {
  return element.parent.type === 'View' ? element.parent : getParentView(element.parent);
}

/** The error message in the same container as the field, or null. */
export function getFieldError(label: string) {
  const alert = screen
    .queryAllByRole('alert')
    .find(candidate => within(getParentView(candidate)).queryByLabelText(label));
  return alert ? describeElement(alert) : null;
}
